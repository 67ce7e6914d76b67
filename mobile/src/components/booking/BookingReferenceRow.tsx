import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { copyToClipboard } from '@/store/clipboard';

/** Copies the id by which staff find the booking. */
export function BookingReferenceRow({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="copy-outline"
      title={t('admin.booking.copyReference')}
      hasChevron={false}
      onPress={() => copyToClipboard(bookingId, t('admin.booking.referenceCopied'))}
    />
  );
}
