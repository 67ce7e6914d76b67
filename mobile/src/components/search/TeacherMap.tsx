import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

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
import { groupTeachersByMarker, type TeacherGroup } from '@/utils/teachers';

import { MapCards } from './MapCards';
import { OriginMarker, PriceMarker } from './MapMarkers';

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
const FRAME_MARGIN_FACTOR = 1.1;
const MIN_FRAME_RADIUS_KM = 1;
const CARDS_HEIGHT = 144;

function calculateFrameRadiusKm(nearestFirst: TeacherListItem[]): number {
  const distanceKm = nearestFirst.at(-1)?.distanceKm ?? 0;
  return Math.max(MIN_FRAME_RADIUS_KM, distanceKm * FRAME_MARGIN_FACTOR);
}

export function TeacherMap({ origin, query, subject, onShowList }: TeacherMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getDisplayName } = useFormatters();
  const styles = useStyles();
  const hasPickedPoint = useHasPickedPoint();
  const [selectedTeacherId, setSelectedTeacherId] = useState<string>();
  const [spanDegrees, setSpanDegrees] = useState(0);
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const teachers = query.data ?? [];
  const framedTeachers = isZoomedOut ? teachers : teachers.slice(0, FRAMED_TEACHER_COUNT);
  const degreesPerPoint = spanDegrees / useWindowDimensions().width;
  const groups = groupTeachersByMarker(teachers, {
    width: MARKER_SIZE.width * degreesPerPoint,
    height: MARKER_SIZE.height * degreesPerPoint,
  });
  const selectedGroup =
    groups.find((group) => group.some(({ id }) => id === selectedTeacherId)) ?? groups[0];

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
      <MapSurface
        viewport={{ center: origin, radiusKm: calculateFrameRadiusKm(framedTeachers) }}
        markers={[originMarker, ...groups.map(buildPriceMarker)]}
        bottomInset={CARDS_HEIGHT}
        onSpanChange={setSpanDegrees}
        onPress={Keyboard.dismiss}
        unavailableHint={t('search.map.useListInstead')}
      />
      {query.hasNextPage && (
        <Button
          variant="secondary"
          isCompact
          requiresNetwork
          icon="expand-outline"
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
    start: SPACING.md,
    backgroundColor: colors.background,
  },
  bottomLayer: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
  listButton: { alignSelf: 'center' },
}));
