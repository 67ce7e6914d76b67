import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherDetail } from '@/api/generated';
import { FieldError } from '@/components/ui/FieldError';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function TravelRadiusError({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, getFirstName } = useFormatters();
  const name = getFirstName(teacher);
  const distance = formatDistance(teacher.radiusKm);
  return <FieldError message={t('request.address.outsideRadius', { name, distance })} />;
}
