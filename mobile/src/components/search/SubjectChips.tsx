import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Subject } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SUBJECT_ARTWORK, SUBJECTS } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';

interface SubjectChipsProps {
  value: Subject | undefined;
  onChange: (subject: Subject | undefined) => void;
}

export function SubjectChips({ value, onChange }: SubjectChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow contentContainerStyle={styles.content}>
      {SUBJECTS.map((subject) => (
        <Chip
          key={subject}
          label={t(`common.subjects.${subject}`)}
          leading={<Artwork name={SUBJECT_ARTWORK[subject]} size={24} />}
          isSelected={subject === value}
          onPress={() => onChange(subject === value ? undefined : subject)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
  chip: { paddingStart: SPACING.md },
});
