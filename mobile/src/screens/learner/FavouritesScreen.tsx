import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteRow } from '@/components/teacher/FavouriteRow';
import { TeacherRowsSkeleton } from '@/components/teacher/TeacherRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFavouritesQuery } from '@/hooks/search/useFavourites';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favouritesQuery = useFavouritesQuery();
  return (
    <Screen>
      <TabHeader title={t('teacher.favourites.title')} />
      <PagedList
        query={favouritesQuery}
        // Without the key, a recycled row would keep the swipe offset of the removed one.
        renderItem={(teacher) => <FavouriteRow key={teacher.id} teacher={teacher} />}
        skeleton={<TeacherRowsSkeleton />}
        emptyState={
          <EmptyState
            artwork="heart"
            title={t('teacher.favourites.emptyTitle')}
            message={t('teacher.favourites.emptyMessage')}
            action={{
              label: t('teacher.findTeacher'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
            }}
          />
        }
      />
    </Screen>
  );
}
