import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { BookingDetail } from '@/api/generated';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { getLessonLocation } from '@/utils/bookings';
import { openInMapsApp } from '@/utils/maps';

export function BookingAddressRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const location = getLessonLocation(booking);
  const distanceText = t('booking.address.distance', {
    distance: formatDistance(booking.distanceKm),
  });

  if (!location) {
    // Only a booking that can still be confirmed has a deadline.
    const subtitle = booking.expiresAt ? t('booking.address.hidden') : undefined;
    return <ListRow icon="location-outline" title={distanceText} subtitle={subtitle} />;
  }

  const texts =
    booking.viewerRole === 'teacher'
      ? { title: location.address, subtitle: distanceText }
      : { title: booking.addressLabel || t('booking.address.title'), subtitle: location.address };
  return (
    <Touchable
      role="link"
      aria-label={t('booking.address.openLabel', { address: location.address })}
      onPress={() => void openInMapsApp(location.point, location.address).catch(showError)}
    >
      <ListRow
        icon="location-outline"
        {...texts}
        trailing={<MapThumbnail point={location.point} />}
      />
    </Touchable>
  );
}
