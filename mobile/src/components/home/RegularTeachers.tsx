import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useRegularTeachersQuery } from '@/hooks/bookings/useSeries';
import { listSeriesEntries } from '@/hooks/data/offlineEntries';
import { useOfflineEntries } from '@/hooks/data/useOfflinePreload';

import { RegularTeacherCard } from './RegularTeacherCard';

// The part of the next card that stays visible, which shows that the row scrolls.
const NEXT_CARD_VISIBLE_WIDTH = 40;

/** The learner's current teachers. Renders nothing for a newcomer. */
export function RegularTeachers(): ReactElement | null {
  const { t } = useTranslation();
  const contentWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  const query = useRegularTeachersQuery();
  useOfflineEntries(query, listSeriesEntries);
  const regularTeachers = query.data ?? [];
  if (regularTeachers.length === 0) return null;

  const width = contentWidth - (regularTeachers.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : 0);
  return (
    <>
      <SectionHeader title={t('series.home.yourTeachers')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + SPACING.sm}
        decelerationRate="fast"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {regularTeachers.map((item) => (
          <RegularTeacherCard key={item.booking.id} item={item} width={width} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
