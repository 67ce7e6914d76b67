import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Subject, TeacherListItem } from '@/api/generated';
import { TeacherRow } from '@/components/teacher/TeacherRow';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface MapCardsProps {
  teachers: TeacherListItem[];
  subject: Subject | undefined;
}

const SIDE_MARGIN = SPACING.md;
const CARD_GAP = SPACING.sm;
const NEXT_CARD_PREVIEW_WIDTH = SPACING.gutter;

/** The teachers of the selected marker, side by side. */
export function MapCards({ teachers, subject }: MapCardsProps): ReactElement {
  const styles = useStyles();
  const previewWidth = teachers.length > 1 ? NEXT_CARD_PREVIEW_WIDTH : 0;
  const width = useWindowDimensions().width - 2 * SIDE_MARGIN - previewWidth;
  return (
    <FlatList
      data={teachers}
      keyExtractor={(teacher) => teacher.id}
      renderItem={({ item }) => (
        <View style={[styles.card, { width }]}>
          <TeacherRow teacher={item} subject={subject} hasDivider={false} />
        </View>
      )}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: CARD_GAP, padding: SIDE_MARGIN },
  card: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
}));
