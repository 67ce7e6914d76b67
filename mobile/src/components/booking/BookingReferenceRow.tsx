import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import { ListRow } from '@/components/ui/ListRow';
import { showSnackbar } from '@/store/snackbar';

interface BookingReferenceRowProps {
  bookingId: string;
  /** For staff. A learner or a teacher only pastes the id into a message. */
  isIdShown?: boolean;
}

/** Copies the id by which staff find the booking. */
export function BookingReferenceRow({
  bookingId,
  isIdShown,
}: BookingReferenceRowProps): ReactElement {
  const { t } = useTranslation();

  async function copyReference(): Promise<void> {
    await setStringAsync(bookingId);
    showSnackbar(t('admin.booking.referenceCopied'));
  }

  return (
    <ListRow
      icon="copy-outline"
      title={t('admin.booking.copyReference')}
      subtitle={isIdShown ? bookingId : undefined}
      hasChevron={false}
      onPress={() => copyReference().catch(showError)}
    />
  );
}
