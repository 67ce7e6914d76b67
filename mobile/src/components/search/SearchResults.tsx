import type { FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { GeoPoint, TeacherListItem } from '@/api/generated';
import { HomeSections, useHasHomeSections } from '@/components/home/HomeSections';
import { TeacherRow, TeacherRowsSkeleton } from '@/components/teacher/TeacherRow';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useTeacherSearchQuery } from '@/hooks/search/useTeachers';
import type { SearchCriteria } from '@/utils/searchFilters';

import { NoResults } from './NoResults';
import { TeacherMap } from './TeacherMap';

interface SearchResultsProps {
  origin: GeoPoint;
  criteria: SearchCriteria;
  isSearching: boolean;
  onClearInput: () => void;
}

export function SearchResults({
  origin,
  criteria,
  isSearching,
  onClearInput,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useTeacherSearchQuery(origin, criteria);
  const listRef = useRef<FlashListRef<TeacherListItem>>(null);
  const [prefersMap, setPrefersMap] = useState(false);
  const hasTeachers = Boolean(query.data?.length);
  const isHome = useHasHomeSections() && !isSearching;
  const searchHash = hashKey([origin, criteria]);
  const mapButtonProps = {
    isCompact: true,
    icon: 'map-outline',
    label: t('search.showMap'),
    onPress: () => setPrefersMap(true),
  } as const;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchHash]);

  const homeHeader = (
    <>
      <HomeSections />
      <SectionHeader
        title={t('series.home.results')}
        action={hasTeachers && <Button variant="link" {...mapButtonProps} />}
      />
    </>
  );

  return (
    <Column isFlexible>
      {prefersMap && hasTeachers ? (
        <TeacherMap
          origin={origin}
          query={query}
          subject={criteria.subject}
          onShowList={() => setPrefersMap(false)}
        />
      ) : (
        <PagedList
          listRef={listRef}
          query={query}
          renderItem={(teacher) => <TeacherRow teacher={teacher} subject={criteria.subject} />}
          header={isHome ? homeHeader : null}
          skeleton={<TeacherRowsSkeleton />}
          emptyState={<NoResults criteria={criteria} onClearInput={onClearInput} />}
          bottomPadding={MIN_TOUCH_SIZE + SPACING.xl}
        />
      )}
      {/* On Home, a floating button would cover the buttons of the cards. */}
      {!prefersMap && hasTeachers && !isHome && (
        <Button {...mapButtonProps} style={styles.mapButton} />
      )}
      {query.isPlaceholderData && (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label={t('search.updating')} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  mapButton: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
  progress: { position: 'absolute', top: 0, start: 0, end: 0, height: 2, overflow: 'hidden' },
});
