import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ConversationLesson } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { Artwork } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Chevron } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowShort } from '@/hooks/ui/useIsWindowShort';
import { createThemedStyles } from '@/hooks/ui/useTheme';

export function PinnedLesson({ lesson }: { lesson: ConversationLesson }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useIsWindowShort();
  if (isCompact && isKeyboardVisible) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: lesson.id })}
      style={styles.bar}
    >
      <Artwork name={SUBJECT_ARTWORK[lesson.subject]} size={22} />
      <Row isFlexible isWrapping style={styles.texts}>
        {!isCompact && (
          <Text variant="captionStrong">{t(`common.subjects.${lesson.subject}`)}</Text>
        )}
        <Text variant="caption" color="textSecondary" style={styles.date}>
          {formatDateTime(lesson.startAt)}
        </Text>
        {lesson.isAwaitingPayment ? (
          <Badge tone="warning" label={t('booking.badges.unpaid')} />
        ) : (
          <BookingStatusBadge booking={lesson} />
        )}
      </Row>
      {!isCompact && <Chevron />}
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
  date: { flexGrow: 1, flexShrink: 1 },
  texts: { columnGap: SPACING.sm },
}));
