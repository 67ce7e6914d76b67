import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getOtherParty } from '@/utils/bookings';

import { BookingStatusBadge } from './BookingStatusBadge';

interface BookingRowProps {
  booking: BookingListItem;
  onPress: () => void;
  /** Buttons that are shown instead of the badges. */
  actions?: ReactElement;
}

const AVATAR_SIZE = 52;

function BookingBadges({ booking }: Pick<BookingRowProps, 'booking'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" isWrapping style={styles.badges}>
      <BookingStatusBadge booking={booking} />
      {booking.pendingReschedule && (
        <Badge tone="warning" label={t('booking.badges.newTimeProposed')} />
      )}
      {booking.seriesLength > 1 && (
        <Badge
          tone="neutral"
          icon="repeat"
          label={t('booking.badges.seriesPosition', {
            position: booking.seriesPosition,
            total: booking.seriesLength,
          })}
        />
      )}
    </Row>
  );
}

export function BookingRow({ booking, onPress, actions }: BookingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatTimeRange, formatLearnerNames, formatLessonTitle, joinDetails } =
    useFormatters();
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  const otherParty = getOtherParty(booking);

  return (
    <Column style={styles.container}>
      <Touchable onPress={onPress} style={[styles.summary, actions && styles.summaryAboveActions]}>
        <AdaptiveRow leading={<Avatar user={otherParty} size={AVATAR_SIZE} />}>
          <AdaptiveRow
            gap="sm"
            style={styles.titleRow}
            trailing={<Text variant="bodyStrong">{formatBaht(booking.totalSatang)}</Text>}
          >
            <Text variant="bodyStrong" numberOfLines={2}>
              {formatLessonTitle(booking.subject, otherParty)}
            </Text>
          </AdaptiveRow>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatLearnerNames(booking.learnerProfiles),
              formatTimeRange(booking.startAt, booking.durationMin),
              t(`common.paymentMethods.${booking.paymentMethod}`),
            )}
          </Text>
          {!actions && <BookingBadges booking={booking} />}
        </AdaptiveRow>
      </Touchable>
      {actions && <Column style={!isNarrow && styles.indented}>{actions}</Column>}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  summary: { paddingVertical: SPACING.md },
  summaryAboveActions: { paddingBottom: 0 },
  titleRow: { alignItems: 'flex-start' },
  badges: { marginTop: SPACING.xs },
  indented: { marginStart: AVATAR_SIZE + SPACING.md },
}));
