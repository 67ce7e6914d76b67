import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { MapMarker } from '@/adapters/map';
import { showError } from '@/api/errors';
import type { GeoPoint, Subject, TeacherListItem } from '@/api/generated';
import { MapSurface } from '@/components/map/MapSurface';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { createThemedStyles } from '@/hooks/useTheme';
import { useHasPickedPoint } from '@/store/searchArea';
import { isSamePoint } from '@/utils/maps';
import { groupTeachersByLocation, type TeacherGroup } from '@/utils/teachers';
import { getDisplayName } from '@/utils/text';

import { MapCards } from './MapCards';
import { OriginMarker, PriceMarker } from './MapMarkers';

interface TeacherMapProps {
  origin: GeoPoint;
  query: PagedQuery<TeacherListItem>;
  subject: Subject | undefined;
  onShowList: () => void;
}

// More price markers than this overlap on a phone's screen.
const FRAMED_TEACHER_COUNT = 8;
const FRAME_MARGIN_FACTOR = 1.1;
const MIN_FRAME_RADIUS_KM = 1;
const CARDS_HEIGHT = 144;

function calculateFrameRadiusKm(nearestFirst: TeacherListItem[]): number {
  const distanceKm = nearestFirst.at(-1)?.distanceKm ?? 0;
  return Math.max(MIN_FRAME_RADIUS_KM, distanceKm * FRAME_MARGIN_FACTOR);
}

export function TeacherMap({ origin, query, subject, onShowList }: TeacherMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const styles = useStyles();
  const hasPickedPoint = useHasPickedPoint();
  const [selectedPoint, setSelectedPoint] = useState(origin);
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const teachers = query.data ?? [];
  const framedTeachers = isZoomedOut ? teachers : teachers.slice(0, FRAMED_TEACHER_COUNT);
  const groups = groupTeachersByLocation(teachers);
  const selectedGroup =
    groups.find(([teacher]) => isSamePoint(teacher.location, selectedPoint)) ?? groups[0];

  function showNextPage(): void {
    query.fetchNextPage({ throwOnError: true }).then(() => setIsZoomedOut(true), showError);
  }

  function buildPriceMarker(group: TeacherGroup): MapMarker {
    const [teacher] = group;
    const count = group.length;
    const isSelected = group === selectedGroup;
    const price = formatBaht(Math.min(...group.map((member) => member.pricePerHourSatang)));
    return {
      id: teacher.id,
      point: teacher.location,
      label:
        count > 1
          ? t('search.map.sharedMarker', { count, price })
          : t('search.map.marker', { name: getDisplayName(teacher), price }),
      content: <PriceMarker price={price} teacherCount={count} isSelected={isSelected} />,
      isSelected,
      onPress: () => setSelectedPoint(teacher.location),
    };
  }

  const originMarker: MapMarker = {
    id: 'origin',
    point: origin,
    label: t(hasPickedPoint ? 'search.map.yourPin' : 'search.map.yourPosition'),
    content: <OriginMarker />,
  };

  return (
    <Column isFlexible>
      <MapSurface
        viewport={{ center: origin, radiusKm: calculateFrameRadiusKm(framedTeachers) }}
        markers={[originMarker, ...groups.map(buildPriceMarker)]}
        bottomInset={CARDS_HEIGHT}
        onPress={Keyboard.dismiss}
        unavailableHint={t('search.map.useListInstead')}
      />
      {query.hasNextPage && (
        <Button
          variant="secondary"
          isCompact
          requiresNetwork
          label={t('search.map.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={showNextPage}
          style={styles.loadMoreButton}
        />
      )}
      <View style={styles.bottomLayer}>
        <Button
          isCompact
          icon="list"
          label={t('search.showList')}
          onPress={onShowList}
          style={styles.listButton}
        />
        {selectedGroup && (
          <MapCards key={selectedGroup[0].id} teachers={selectedGroup} subject={subject} />
        )}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  loadMoreButton: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    backgroundColor: colors.background,
  },
  bottomLayer: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
  listButton: { alignSelf: 'center' },
}));
