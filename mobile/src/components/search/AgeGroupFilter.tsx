import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgeGroup } from '@/api/generated';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { AGE_GROUPS } from '@/constants/teacherProfile';

interface AgeGroupFilterProps {
  value: AgeGroup | undefined;
  onChange: (ageGroup: AgeGroup | undefined) => void;
}

export function AgeGroupFilter({ value, onChange }: AgeGroupFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('search.filters.ageGroup')} />
      <Row gap="sm" isWrapping>
        {AGE_GROUPS.map((ageGroup) => (
          <Chip
            key={ageGroup}
            label={t(`common.ageGroups.${ageGroup}`)}
            isSelected={ageGroup === value}
            onPress={() => onChange(ageGroup === value ? undefined : ageGroup)}
          />
        ))}
      </Row>
    </>
  );
}
