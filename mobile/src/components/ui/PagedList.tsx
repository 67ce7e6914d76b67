import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { QueryContent } from './QueryContent';
import { SectionHeader } from './SectionLabel';
import { Column } from './Stack';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactNode;
  header?: ReactElement | null;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** Keeps the last item clear of a floating button. */
  bottomPadding?: number;
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.nextPageStatus} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Column style={styles.nextPageStatus}>
      <ErrorNotice error={query.error} />
      <Button variant="link" label={t('common.actions.retry')} onPress={query.fetchNextPage} />
    </Column>
  );
}

/** A virtualised list with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
  getSectionTitle,
  bottomPadding = SPACING.xl,
}: PagedListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = query.data?.[index - 1];
    const title = getSectionTitle?.(item);
    const previousTitle = previousItem && getSectionTitle?.(previousItem);
    return (
      <>
        {title !== undefined && title !== previousTitle && <SectionHeader title={title} />}
        {renderItem(item)}
      </>
    );
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<NextPageStatus query={query} />}
          onEndReached={handleEndReached}
          onEndReachedThreshold={1}
          // The default keeps the first visible row in position, which hides a new row above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: SPACING.gutter,
            paddingBottom: bottomPadding,
          }}
          {...refreshProps}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  nextPageStatus: { marginTop: SPACING.lg },
});
