import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_ICONS } from '@/constants/paymentMethods';
import { type ColorName, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';

interface PriceLineProps {
  label: string;
  amountSatang: number | null;
  color?: ColorName;
}

/** Renders nothing for an amount that is zero or does not apply. */
function PriceLine({ label, amountSatang, color }: PriceLineProps): ReactElement | null {
  const { formatBaht } = useFormatters();
  if (!amountSatang) return null;
  return (
    <Row accessible gap="md">
      <Column isFlexible>
        <Text color="textSecondary">{label}</Text>
      </Column>
      <Text variant="bodyStrong" color={color}>
        {formatBaht(amountSatang)}
      </Text>
    </Row>
  );
}

export function PriceBreakdown({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDuration, joinDetails } = useFormatters();
  const styles = useStyles();
  const { viewerRole, paymentMethod, learnerCount, totalSatang, dueSatang } = booking;

  function getTitle(): string {
    if (booking.walletAppliedSatang === totalSatang) return t('booking.price.title');
    if (paymentMethod === 'cash' && dueSatang > 0) return t(`booking.price.${viewerRole}.cashDue`);
    return t(`common.paymentMethods.${paymentMethod}`);
  }

  const rateText = t('booking.price.rate', {
    duration: formatDuration(booking.durationMin),
    price: formatBaht(booking.pricePerHourSatang),
  });

  return (
    <Row gap="md" style={styles.container}>
      <Column style={styles.icon}>
        <Icon name={PAYMENT_METHOD_ICONS[paymentMethod]} />
      </Column>
      <Column gap="xs" isFlexible>
        <Row accessible gap="md">
          <Column isFlexible>
            <Text variant="bodyStrong">{getTitle()}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(
                rateText,
                learnerCount > 1 && t('booking.price.extraLearners', { count: learnerCount - 1 }),
              )}
            </Text>
          </Column>
          <Text variant="heading">{formatBaht(totalSatang)}</Text>
        </Row>
        <PriceLine
          label={t(`booking.price.${viewerRole}.walletCredit`)}
          amountSatang={-booking.walletAppliedSatang}
        />
        {dueSatang < totalSatang && (
          <PriceLine label={t('booking.price.due')} amountSatang={dueSatang} />
        )}
        <PriceLine
          label={t(`booking.price.${viewerRole}.refund`)}
          amountSatang={booking.refundedSatang}
        />
        <PriceLine
          label={t('booking.price.earning')}
          amountSatang={booking.earningSatang}
          color="success"
        />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'flex-start',
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Centres the icon on the first two lines.
  icon: { marginTop: 10 },
}));
