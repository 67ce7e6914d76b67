import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import type { ListQuery } from '@/hooks/data/usePagedQuery';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { ErrorNotice } from './Notice';
import { QueryContent } from './QueryContent';
import { SectionHeader } from './SectionLabel';
import { Column } from './Stack';

interface PagedItemsProps<Item> {
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  header?: ReactElement | null;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** Keeps the last item clear of a floating button. */
  bottomPadding?: number;
  listRef?: RefObject<FlashListRef<Item> | null>;
  onScroll?: ScrollViewProps['onScroll'];
}

function NextPageStatus<Item>({ query }: { query: ListQuery<Item> }): ReactElement | null {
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

/** A `PagedList` whose header does not wait for the first page: `emptyState` shows until then. */
export function PagedItems<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  getSectionTitle,
  bottomPadding = SPACING.xl,
  listRef,
  onScroll,
}: PagedItemsProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  const defaultListRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? defaultListRef;
  useScrollToTop(ref);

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
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={ref}
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // The default keeps the first visible row in position, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={onScroll}
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingBottom: bottomPadding,
      }}
      {...refreshProps}
    />
  );
}

/** A virtualised list with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  skeleton,
  ...listProps
}: PagedItemsProps<Item> & { skeleton?: ReactNode }): ReactElement {
  return (
    <QueryContent query={listProps.query} skeleton={skeleton}>
      {() => <PagedItems {...listProps} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  nextPageStatus: { marginTop: SPACING.lg },
});
