import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldError } from '@/components/ui/FieldError';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

import type { RequestFieldProps } from './types';

export function SubjectOfferChips({ teacher, draft, onChange }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getDisplayName } = useFormatters();
  // The preselected subject comes first, where it is visible without scrolling.
  const [initialSubjectId] = useState(draft.subjectId);
  const offers = [
    ...teacher.subjects.filter(({ id }) => id === initialSubjectId),
    ...teacher.subjects.filter(({ id }) => id !== initialSubjectId),
  ];

  return (
    <>
      <ChipRow style={styles.row} contentContainerStyle={styles.content}>
        <View accessible role="img" aria-label={getDisplayName(teacher)}>
          <Avatar user={teacher} size={MIN_TOUCH_SIZE} />
        </View>
        {offers.map(({ id, subject, pricePerHourSatang }) => (
          <Chip
            key={id}
            role="radio"
            label={t('request.subjectOption', {
              subject: t(`common.subjects.${subject}`),
              price: formatBaht(pricePerHourSatang),
            })}
            leading={<Artwork name={SUBJECT_ARTWORK[subject]} size={20} />}
            isSelected={id === draft.subjectId}
            onPress={() => onChange({ subjectId: id })}
          />
        ))}
      </ChipRow>
      {!offers.some(({ id }) => id === draft.subjectId) && (
        <FieldError message={t('errors.subject_unavailable')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.gutter },
  content: { alignItems: 'center' },
});
