import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationLesson } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { Artwork } from '@/components/ui/Artwork';
import { Chevron } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';

export function PinnedLesson({ lesson }: { lesson: ConversationLesson }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: lesson.id })}
      style={styles.bar}
    >
      <Artwork name={SUBJECT_ARTWORK[lesson.subject]} size={22} />
      <Row isFlexible isWrapping style={styles.texts}>
        <Text variant="captionStrong">{t(`common.subjects.${lesson.subject}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(lesson.startAt)}
        </Text>
      </Row>
      <BookingStatusBadge booking={lesson} />
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
  texts: { columnGap: SPACING.sm },
}));
