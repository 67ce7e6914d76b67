import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { getDisplayName } from '@/utils/text';

import type { RequestFieldProps } from './types';

export function SubjectChips({ teacher, draft, onChange }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  return (
    <Row gap="sm" isWrapping>
      <View accessible role="img" aria-label={getDisplayName(teacher)}>
        <Avatar user={teacher} size={MIN_TOUCH_SIZE} />
      </View>
      {teacher.subjects.map(({ id, subject, pricePerHourSatang }) => (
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
    </Row>
  );
}
