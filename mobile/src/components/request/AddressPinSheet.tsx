import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { TeacherDetail } from '@/api/generated';
import { AddressFields } from '@/components/address/AddressFields';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOutsideTravelRadius } from '@/hooks/bookings/useBookingRequest';
import { useSaveAddressMutation, useSavedAddressesQuery } from '@/hooks/learners/useSavedAddresses';
import { useFormatters } from '@/hooks/ui/useFormatters';
import {
  type AddressFormValues,
  buildAddress,
  buildAddressFormValues,
  type LessonAddress,
} from '@/utils/addresses';

import { TravelRadiusError } from './TravelRadiusError';

interface AddressPinSheetProps {
  teacher: TeacherDetail;
  initialAddress: LessonAddress | null;
  onSelect: (address: LessonAddress) => void;
  onClose: () => void;
}

export function AddressPinSheet({
  teacher,
  initialAddress,
  onSelect,
  onClose,
}: AddressPinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const saveMutation = useSaveAddressMutation();
  // A first address gets a name, which saves it for the next request.
  const isFirstAddress = useSavedAddressesQuery().data?.length === 0 && !initialAddress;
  const { control, handleSubmit } = useForm<AddressFormValues>({
    defaultValues: {
      ...buildAddressFormValues(initialAddress),
      ...(isFirstAddress && { name: t('addresses.defaultName') }),
    },
  });
  const { isDirty } = useFormState({ control });
  const point = useWatch({ control, name: 'point' });
  const isOutsideRadius = useIsOutsideTravelRadius(teacher.id, point);
  // Above a keyboard, a sheet has room for the text fields only.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function submitAddress(values: AddressFormValues): void {
    const address = buildAddress(values);
    if (address.name) saveMutation.mutate(address, { onSuccess: (saved) => onSelect(saved) });
    else onSelect(address);
  }

  const footer = (
    <>
      {isOutsideRadius && <TravelRadiusError teacher={teacher} />}
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t('request.address.use')}
        disabled={isOutsideRadius}
        isLoading={saveMutation.isPending}
        onPress={handleSubmit(submitAddress)}
      />
    </>
  );

  return (
    <Sheet
      title={t('request.address.title')}
      subtitle={t('request.address.privacy', { name: getFirstName(teacher) })}
      footer={footer}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <AddressFields
        control={control}
        area={{ center: teacher.location, radiusKm: teacher.radiusKm }}
        isNameOptional
        isCompact={isKeyboardVisible}
      />
    </Sheet>
  );
}
