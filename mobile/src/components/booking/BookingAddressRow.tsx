import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { BookingDetail } from '@/api/generated';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { TranslationBadge } from '@/components/translation/TranslationBadge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';
import { getLessonLocation } from '@/utils/bookings';
import { openInMapsApp } from '@/utils/maps';

const ICON_SIZE = 22;

export function BookingAddressRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const styles = useStyles();
  const texts = useTranslatedTexts([booking.addressTranslation]);
  const location = getLessonLocation(booking);
  const distanceText = t('booking.address.distance', {
    distance: formatDistance(booking.distanceKm),
  });

  if (!location) {
    // Only a booking that can still be confirmed has a deadline.
    const subtitle = booking.expiresAt ? t('booking.address.hidden') : undefined;
    return <ListRow icon="location-outline" title={distanceText} subtitle={subtitle} />;
  }

  const address = texts.getShownText(location.address, booking.addressTranslation);
  const { title, subtitle } =
    booking.viewerRole === 'teacher'
      ? { title: address, subtitle: distanceText }
      : { title: booking.addressLabel || t('booking.address.title'), subtitle: address };
  return (
    // Not a `ListRow`, because the badge's button must stay outside the link.
    <Column style={styles.row}>
      <Touchable
        role="link"
        aria-label={t('booking.address.openLabel', { address })}
        onPress={() => void openInMapsApp(location.point, location.address).catch(showError)}
      >
        <Row gap="md">
          <Icon name="location-outline" size={ICON_SIZE} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
          <MapThumbnail point={location.point} />
        </Row>
      </Touchable>
      <TranslationBadge texts={texts} style={styles.badge} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  badge: { marginStart: ICON_SIZE + SPACING.md },
}));
