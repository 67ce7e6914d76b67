import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOutsideTravelRadius } from '@/hooks/bookings/useBookingRequest';
import { useSavedAddressesQuery } from '@/hooks/learners/useSavedAddresses';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { isSameAddress, type LessonAddress } from '@/utils/addresses';

import { AddressListSheet } from './AddressListSheet';
import { AddressPinSheet } from './AddressPinSheet';
import { TravelRadiusError } from './TravelRadiusError';
import type { RequestFieldProps } from './types';

interface AddressFieldProps extends RequestFieldProps {
  /** The request could not be sent, because the address is missing or too far away. */
  isInvalid: boolean;
}

export function AddressField({
  teacher,
  draft: { address },
  isInvalid,
  onChange,
}: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const savedAddresses = useSavedAddressesQuery().data ?? [];
  const isOutsideRadius = useIsOutsideTravelRadius(teacher.id, address);
  const [openSheet, setOpenSheet] = useState<'list' | 'pin' | null>(null);
  // Outlives the choice of a saved address, so that the learner can return to what they typed.
  const [typedAddress, setTypedAddress] = useState(address);
  const isTypedAddressSaved = savedAddresses.some((saved) => isSameAddress(saved, typedAddress));
  const unsavedAddress = isTypedAddressSaved ? null : typedAddress;

  function selectAddress(selectedAddress: LessonAddress): void {
    onChange({ address: selectedAddress });
    setOpenSheet(null);
  }

  function selectTypedAddress(selectedAddress: LessonAddress): void {
    setTypedAddress(selectedAddress);
    selectAddress(selectedAddress);
  }

  return (
    <>
      <ListRow
        icon="location-outline"
        title={address?.name || t('request.address.title')}
        subtitle={address?.address ?? t('request.address.prompt', { name: getFirstName(teacher) })}
        onPress={() => setOpenSheet(savedAddresses.length > 0 ? 'list' : 'pin')}
      />
      {isInvalid && !address && <FieldError message={t('request.address.required')} />}
      {address && (isOutsideRadius || isInvalid) && <TravelRadiusError teacher={teacher} />}
      {openSheet === 'list' && (
        <AddressListSheet
          teacher={teacher}
          savedAddresses={savedAddresses}
          unsavedAddress={unsavedAddress}
          value={address}
          onSelect={selectAddress}
          onOpenMap={() => setOpenSheet('pin')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'pin' && (
        <AddressPinSheet
          teacher={teacher}
          initialAddress={unsavedAddress}
          onSelect={selectTypedAddress}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
