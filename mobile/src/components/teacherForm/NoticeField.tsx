import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TeacherFormValues } from '@/utils/teacherForm';

const NOTICE_OPTIONS_HOURS = [0, 1, 3, 6, 12, 24, 48];

export function NoticeField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<TeacherFormValues, 'minNoticeHours'>({ name: 'minNoticeHours' });

  return (
    <>
      <SectionHeader title={t('application.notice.title')} />
      <Column gap="sm">
        <Row role="radiogroup" aria-label={t('application.notice.title')} gap="sm" isWrapping>
          {NOTICE_OPTIONS_HOURS.map((hours) => (
            <Chip
              key={hours}
              role="radio"
              label={
                hours === 0
                  ? t('application.notice.none')
                  : t('common.units.hours', { value: hours })
              }
              isSelected={hours === field.value}
              onPress={() => field.onChange(hours)}
            />
          ))}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('application.notice.hint')}
        </Text>
      </Column>
    </>
  );
}
