import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useIsOffline } from '@/store/connectivity';

import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { Skeleton, SkeletonRows } from './Skeleton';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** The default is a list of rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even when stale. Without data: the offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return (
      <ScrollContent>
        <EmptyState
          artwork="satellite"
          title={t('common.offline.heading')}
          message={t('common.offline.message')}
        />
      </ScrollContent>
    );
  }
  if (query.error) {
    return (
      <ScrollContent>
        <EmptyState
          artwork="construction"
          title={t('common.error.title')}
          message={getErrorMessage(query.error, t)}
          action={{ label: t('common.actions.retry'), onPress: query.refetch }}
        />
      </ScrollContent>
    );
  }
  return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
}
