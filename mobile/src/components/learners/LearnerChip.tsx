import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';

interface LearnerChipProps extends ComponentProps<typeof Chip> {
  person: { name: string; avatarUrl?: string | null };
}

export function LearnerChip({
  person: { name, avatarUrl = null },
  ...chipProps
}: LearnerChipProps): ReactElement {
  return (
    <Chip
      leading={<Avatar user={{ name, avatarUrl }} size={26} />}
      style={styles.chip}
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({
  chip: { paddingStart: SPACING.sm, paddingEnd: SPACING.md },
});
