import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AGE_GROUPS } from '@/constants/teacherProfile';
import { toggleOption } from '@/utils/arrays';
import type { TeacherFormValues } from '@/utils/teacherForm';

export function AgeGroupsField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<TeacherFormValues, 'ageGroups'>({ name: 'ageGroups' });

  return (
    <>
      <SectionHeader title={t('application.ageGroups.title')} />
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          {AGE_GROUPS.map((ageGroup) => (
            <Chip
              key={ageGroup}
              label={t(`common.ageGroups.${ageGroup}`)}
              isSelected={field.value.includes(ageGroup)}
              onPress={() => field.onChange(toggleOption(AGE_GROUPS, field.value, ageGroup))}
            />
          ))}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('application.ageGroups.hint')}
        </Text>
      </Column>
    </>
  );
}
