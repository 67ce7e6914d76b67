import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import {
  addFavourite,
  listFavourites,
  removeFavourite,
  type TeacherDetail,
  type TeacherListItem,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { type PagedData, type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getSearchOrigin } from '@/store/searchArea';
import { showSnackbar } from '@/store/snackbar';

import { TEACHER_KEYS } from './useTeachers';

export function useFavouritesQuery(): PagedQuery<TeacherListItem> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: TEACHER_KEYS.favourites,
    fetchPage: (cursor, signal) =>
      listFavourites({ query: { ...getSearchOrigin(), cursor }, signal }),
  });
}

function updatePages(
  queryClient: QueryClient,
  queryKey: string[],
  updateItems: (items: TeacherListItem[], pageIndex: number) => TeacherListItem[],
): void {
  queryClient.setQueriesData<PagedData<TeacherListItem>>({ queryKey }, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: updateItems(page.items, index),
    }));
    return { ...data, pages };
  });
}

/** Writes `teacher.isFavourite` to the profile, every search and the list of favourites. */
function cacheFavourite(queryClient: QueryClient, teacher: TeacherListItem): void {
  const { id, isFavourite } = teacher;
  queryClient.setQueryData<TeacherDetail>(
    TEACHER_KEYS.detail(id),
    (detail) => detail && { ...detail, isFavourite },
  );
  updatePages(queryClient, TEACHER_KEYS.searches, (items) =>
    items.map((item) => (item.id === id ? { ...item, isFavourite } : item)),
  );
  updatePages(queryClient, TEACHER_KEYS.favourites, (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== id);
    return isFavourite && pageIndex === 0 ? [teacher, ...otherItems] : otherItems;
  });
}

/** Returns the function that toggles a heart on every screen at once. A removal offers Undo. */
export function useToggleFavourite(): (teacher: TeacherListItem) => void {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const queryClient = useQueryClient();
  const { mutate: saveFavourite } = useMutation({
    mutationKey: TEACHER_KEYS.all,
    // A scope sends the requests one at a time, so the last of several quick taps wins.
    scope: { id: 'favourites' },
    mutationFn({ id: teacherId, isFavourite }: TeacherListItem) {
      const sendRequest = isFavourite ? addFavourite : removeFavourite;
      return sendRequest({ path: { teacherId } });
    },
    async onMutate(teacher) {
      // A refetch that is already in flight would restore the previous state.
      await queryClient.cancelQueries({
        queryKey: TEACHER_KEYS.all,
        predicate: (query) => query.state.data !== undefined,
      });
      cacheFavourite(queryClient, teacher);
    },
    onError: (_error, teacher) =>
      cacheFavourite(queryClient, { ...teacher, isFavourite: !teacher.isFavourite }),
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey: TEACHER_KEYS.all }) === 1;
      if (isLastMutation) void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.all });
    },
  });

  return function toggleFavourite(teacher) {
    void impactAsync(ImpactFeedbackStyle.Light);
    saveFavourite({ ...teacher, isFavourite: !teacher.isFavourite });
    if (teacher.isFavourite) {
      showSnackbar(t('teacher.favourites.removed', { name: getDisplayName(teacher) }), {
        label: t('common.actions.undo'),
        onPress: () => saveFavourite(teacher),
      });
    }
  };
}
