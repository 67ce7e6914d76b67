import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapMarker } from '@/adapters/map';
import { showError } from '@/api/errors';
import type { GeoPoint, Subject, TeacherListItem } from '@/api/generated';
import { MapSurface } from '@/components/map/MapSurface';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/data/usePagedQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useHasPickedPoint } from '@/store/searchArea';
import { calculateBoundingArea, isInRegion, type MapArea, type MapRegion } from '@/utils/maps';
import { groupTeachersByMarker, type TeacherGroup } from '@/utils/teachers';

import { MapButtons } from './MapButtons';
import { MapCards } from './MapCards';
import { OriginMarker, PriceMarker } from './MapMarkers';
import { MarkerSheet } from './MarkerSheet';

interface TeacherMapProps {
  origin: GeoPoint;
  query: PagedQuery<TeacherListItem>;
  subject: Subject | undefined;
  onShowList: () => void;
}

// In points. Teachers whose markers would overlap share one.
const MARKER_SIZE = { width: 76, height: 34 };
// The map opens zoomed to this many of the nearest teachers.
const FRAMED_TEACHER_COUNT = 4;
// Leaves room for the markers at the edges.
const FRAME_MARGIN_FACTOR = 1.4;
const MIN_FRAME_RADIUS_KM = 0.7;
// In a shorter window a card would cover most of the map, so a marker opens a sheet instead.
const MIN_WINDOW_HEIGHT_FOR_CARD = 720;

function calculateViewport(origin: GeoPoint, teachers: TeacherListItem[]): MapArea {
  const { center, radiusKm } = calculateBoundingArea([
    origin,
    ...teachers.map(({ location }) => location),
  ]);
  return { center, radiusKm: Math.max(MIN_FRAME_RADIUS_KM, radiusKm * FRAME_MARGIN_FACTOR) };
}

export function TeacherMap({ origin, query, subject, onShowList }: TeacherMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getDisplayName } = useFormatters();
  const hasPickedPoint = useHasPickedPoint();
  const [selectedTeacherId, setSelectedTeacherId] = useState<string>();
  const [region, setRegion] = useState<MapRegion>();
  const [bottomInset, setBottomInset] = useState<number>();
  const [zoomOutCount, setZoomOutCount] = useState(0);
  const { width, height, fontScale } = useWindowDimensions();
  const teachers = query.data ?? [];
  const framedTeachers = zoomOutCount > 0 ? teachers : teachers.slice(0, FRAMED_TEACHER_COUNT);
  const outsideCount = teachers.filter(
    ({ location }) => region && !isInRegion(location, region),
  ).length;
  const degreesPerPoint = (region?.lngSpan ?? 0) / width;
  const groups = groupTeachersByMarker(teachers, {
    width: MARKER_SIZE.width * fontScale * degreesPerPoint,
    height: MARKER_SIZE.height * fontScale * degreesPerPoint,
  });
  const hasRoomForCard = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_CARD;
  const selectedGroup =
    groups.find((group) => group.some(({ id }) => id === selectedTeacherId)) ??
    (hasRoomForCard ? groups[0] : undefined);

  function zoomOut(): void {
    setZoomOutCount((count) => count + 1);
  }

  function showMoreTeachers(): void {
    if (outsideCount > 0) zoomOut();
    else query.fetchNextPage({ throwOnError: true }).then(zoomOut, showError);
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
      onPress: () => setSelectedTeacherId(teacher.id),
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
      {bottomInset !== undefined && (
        <MapSurface
          viewport={calculateViewport(origin, framedTeachers)}
          resetCount={zoomOutCount}
          markers={[originMarker, ...groups.map(buildPriceMarker)]}
          bottomInset={bottomInset}
          onRegionChange={setRegion}
          onPress={Keyboard.dismiss}
          unavailableHint={t('search.map.useListInstead')}
        />
      )}
      <View
        testID="map-overlay"
        onLayout={({ nativeEvent }) => setBottomInset(nativeEvent.layout.height)}
        style={[styles.overlay, !hasRoomForCard && styles.overlayWithoutCards]}
      >
        <MapButtons
          outsideCount={outsideCount}
          hasNextPage={query.hasNextPage}
          isLoading={query.isFetchingNextPage}
          onShowMore={showMoreTeachers}
          onShowList={onShowList}
        />
        {hasRoomForCard && selectedGroup && (
          <MapCards key={selectedGroup[0].id} teachers={selectedGroup} subject={subject} />
        )}
      </View>
      {!hasRoomForCard && selectedGroup && (
        <MarkerSheet
          teachers={selectedGroup}
          subject={subject}
          onClose={() => setSelectedTeacherId(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
  overlayWithoutCards: { paddingBottom: SPACING.md },
});
