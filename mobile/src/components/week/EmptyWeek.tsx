import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function EmptyWeek(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        artwork="calendar"
        title={t('dashboard.week.emptyTitle')}
        message={t('availability.noHours')}
        action={{
          label: t('dashboard.setup.hours.title'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Availability' }),
        }}
      />
    </ScrollContent>
  );
}
