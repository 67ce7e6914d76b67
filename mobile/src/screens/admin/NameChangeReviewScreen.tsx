import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDecisionForm } from '@/components/admin/NameDecisionForm';
import { WaitingBadge } from '@/components/admin/WaitingBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useApplicationReviewQuery } from '@/hooks/admin/useApplicationReview';
import type { ScreenProps } from '@/navigation/types';

export function NameChangeReviewScreen({ route }: ScreenProps<'NameChangeReview'>): ReactElement {
  const { t } = useTranslation();
  const reviewQuery = useApplicationReviewQuery(route.params.teacherId);
  const renamedAt = reviewQuery.data?.renamedAt;
  return (
    <Screen>
      <Header
        title={t('admin.name.title')}
        trailing={renamedAt && <WaitingBadge since={renamedAt} />}
      />
      <QueryContent query={reviewQuery}>
        {(application) =>
          renamedAt ? (
            <NameDecisionForm application={application} />
          ) : (
            <ScrollContent>
              <EmptyState
                artwork="emptyMailbox"
                title={t('admin.home.emptyQueue')}
                message={t('errors.name_change_outdated')}
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
