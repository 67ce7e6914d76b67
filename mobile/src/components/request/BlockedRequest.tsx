import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherDetail } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function BlockedRequest({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        artwork="shield"
        title={t('request.blockedTitle', { name: getFirstName(teacher) })}
        message={t('errors.user_blocked')}
        action={{
          label: t('booking.list.emptyActions.learner'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
        }}
      />
    </ScrollContent>
  );
}
