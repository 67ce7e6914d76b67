import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LearnerProfileItem } from '@/api/generated';
import { LearnerChip } from '@/components/learners/LearnerChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface LearnerFilterProps {
  profiles: LearnerProfileItem[];
  /** Undefined for everyone. */
  profileId: string | undefined;
  onChange: (profileId: string | undefined) => void;
}

export function LearnerFilter({ profiles, profileId, onChange }: LearnerFilterProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  return (
    <ChipRow style={styles.row}>
      <Chip
        role="radio"
        label={t('learners.everyone')}
        isSelected={profileId === undefined}
        onPress={() => onChange(undefined)}
      />
      {profiles.map((profile) => (
        <LearnerChip
          key={profile.id}
          role="radio"
          person={profile}
          label={getDisplayName(profile)}
          isSelected={profile.id === profileId}
          onPress={() => onChange(profile.id)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.xs },
});
