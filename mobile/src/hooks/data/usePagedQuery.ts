import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useScreenMeta } from './useScreenQuery';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

/** The shape in which the cache holds a paged list. */
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type InfiniteOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>;

/** The part of a `PagedQuery` that a `PagedList` reads. */
export type ListQuery<Item> = Pick<
  PagedQuery<Item>,
  'data' | 'error' | 'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { refetch: () => Promise<unknown> };

export type PagedQueryOptions<Item> = Omit<
  InfiniteOptions<Item>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> & {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<{ data: Page<Item> }>;
};

export function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** For a `fetchPage` whose items lack the `id` by which a `PagedList` keys its rows. */
export function addItemIds<Item>(
  { data: page }: { data: Page<Item> },
  getId: (item: Item) => string,
): { data: Page<Item & { id: string }> } {
  return { data: { ...page, items: page.items.map((item) => ({ ...item, id: getId(item) })) } };
}

export function buildInfiniteOptions<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): InfiniteOptions<Item> {
  return {
    ...options,
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  };
}

/** Queries a `{items, nextCursor}` list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({ ...buildInfiniteOptions(options), meta: useScreenMeta(options.meta) });
}
