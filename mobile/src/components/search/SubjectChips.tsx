import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Subject } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Chip } from '@/components/ui/Chip';
import { SUBJECT_ARTWORK, SUBJECTS } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';

interface SubjectChipsProps {
  value: Subject | undefined;
  onChange: (subject: Subject | undefined) => void;
}

export function SubjectChips({ value, onChange }: SubjectChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  chip: { paddingStart: SPACING.md },
});
