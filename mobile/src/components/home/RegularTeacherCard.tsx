import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RegularTeacher } from '@/api/generated';
import { BookAgainButton } from '@/components/booking/BookAgainButton';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UserText } from '@/components/ui/UserText';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { useLiveTranslation } from '@/store/translations';
import { isActionAllowed, isInProgress } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

interface RegularTeacherCardProps {
  item: RegularTeacher;
  width: number;
}

function LessonSummary({ item }: Pick<RegularTeacherCardProps, 'item'>): ReactElement {
  const { booking, remainingCount } = item;
  const { t } = useTranslation();
  const { formatLearnerNames, formatLessonTitle, formatRelativeDate, formatTime, joinDetails } =
    useFormatters();
  const date = formatRelativeDate(getBangkokDate(booking.startAt), 'short', useNow());
  const hasNextLesson = remainingCount > 0;
  const details = joinDetails(
    formatLearnerNames(booking.learnerProfiles),
    hasNextLesson && booking.seriesLength > 1 && t('series.home.left', { count: remainingCount }),
  );
  return (
    <AdaptiveRow leading={<Avatar user={booking.teacher} size={44} />}>
      <Text variant="bodyStrong">{formatLessonTitle(booking.subject, booking.teacher)}</Text>
      <Text variant="captionStrong" color={hasNextLesson ? 'accentText' : 'textSecondary'}>
        {hasNextLesson
          ? t('common.dates.dateAndTime', { date, time: formatTime(booking.startAt) })
          : t('series.home.lastLesson', { date })}
      </Text>
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
    </AdaptiveRow>
  );
}

/** Never empty, because every card is as high as the one with the longest note. */
function PracticeLine({ item }: Pick<RegularTeacherCardProps, 'item'>): ReactElement {
  const { t } = useTranslation();
  const text = useLiveTranslation(item.practiceTranslation).text ?? item.practiceText;
  return (
    <Row gap="sm" style={styles.practice}>
      <Icon name="musical-notes" size={18} color={text ? 'accentText' : 'textSecondary'} />
      <Column isFlexible>
        {text ? (
          <UserText text={text} numberOfLines={2} />
        ) : (
          <Text color="textSecondary">{t('series.home.noPractice')}</Text>
        )}
      </Column>
    </Row>
  );
}

function CardAction({ item }: Pick<RegularTeacherCardProps, 'item'>): ReactElement {
  const { booking, continuedStartAt } = item;
  const { t } = useTranslation();
  const { formatWeeklyDay } = useFormatters();
  const navigation = useNavigation();
  const params = { bookingId: booking.id };

  if (continuedStartAt) {
    return (
      <Button
        variant="secondary"
        isCompact
        requiresNetwork
        label={t('series.home.continueOn', { days: formatWeeklyDay(continuedStartAt) })}
        onPress={() => navigation.navigate('ContinueLessons', params)}
      />
    );
  }
  if (isActionAllowed(booking, 'book_again')) {
    return <BookAgainButton booking={booking} variant="secondary" isCompact />;
  }
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('series.home.viewLesson')}
      onPress={() => navigation.navigate('BookingDetail', params)}
    />
  );
}

export function RegularTeacherCard({ item, width }: RegularTeacherCardProps): ReactElement {
  const { booking } = item;
  const { t } = useTranslation();
  const name = useFormatters().getFirstName(booking.teacher);
  const navigation = useNavigation();
  const liveStatus = isInProgress(booking.status) ? booking.status : null;
  const routeName = booking.seriesLength > 1 && !liveStatus ? 'Series' : 'BookingDetail';
  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.navigate(routeName, { bookingId: booking.id })}
        style={styles.summary}
      >
        <LessonSummary item={item} />
        <Column style={styles.status}>
          {liveStatus ? (
            <Notice
              tone="accent"
              icon="radio-outline"
              message={t(`booking.headlines.learner.${liveStatus}`, { name })}
            />
          ) : (
            <PracticeLine item={item} />
          )}
        </Column>
      </Touchable>
      <CardAction item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  summary: { flexGrow: 1, gap: SPACING.sm },
  status: { flexGrow: 1, justifyContent: 'center' },
  practice: { alignItems: 'baseline' },
});
