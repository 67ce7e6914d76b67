import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import type { TeacherReview } from '@/api/generated';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { PagedItems } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { PagedQuery } from '@/hooks/data/usePagedQuery';

import { ReviewRow } from './ReviewRow';

interface ReviewListProps {
  query: PagedQuery<TeacherReview>;
  /** The rest of the profile, which scrolls with the reviews. */
  header: ReactElement;
  /** The reviews wait for the header, which would otherwise push them down as it loads. */
  isHeaderLoaded: boolean;
  listRef: RefObject<FlashListRef<TeacherReview> | null>;
  onScroll: ScrollViewProps['onScroll'];
}

function NoReviews({ query }: Pick<ReviewListProps, 'query'>): ReactElement {
  const { t } = useTranslation();
  if (!query.data) {
    return <InlineQueryState query={query} skeleton={<SkeletonRows rowCount={1} />} />;
  }
  return <Text color="textSecondary">{t('teacher.profile.noReviews')}</Text>;
}

export function ReviewList({ query, isHeaderLoaded, ...listProps }: ReviewListProps): ReactElement {
  const [reportedReviewId, setReportedReviewId] = useState<string | null>(null);
  // The rows start below the visible area, so they mount after the header's first frame.
  const hasRows = useDeferredValue(isHeaderLoaded, false);
  return (
    <>
      <PagedItems
        query={hasRows ? query : { ...query, data: undefined, hasNextPage: false }}
        renderItem={(review) => <ReviewRow review={review} onReport={setReportedReviewId} />}
        emptyState={hasRows ? <NoReviews query={query} /> : null}
        {...listProps}
      />
      {reportedReviewId !== null && (
        <ReportSheet
          targetKind="review"
          targetId={reportedReviewId}
          onClose={() => setReportedReviewId(null)}
        />
      )}
    </>
  );
}
