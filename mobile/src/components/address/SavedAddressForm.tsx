import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SavedAddressItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import {
  useDeleteAddressMutation,
  useSaveAddressMutation,
} from '@/hooks/learners/useSavedAddresses';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';
import { type AddressFormValues, buildAddress, buildAddressFormValues } from '@/utils/addresses';

import { AddressFields } from './AddressFields';

/** Edits `address`, or creates one when it is null. Closes the screen afterwards. */
export function SavedAddressForm({ address }: { address: SavedAddressItem | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveMutation = useSaveAddressMutation(address?.id);
  const deleteMutation = useDeleteAddressMutation();
  const { control, handleSubmit } = useForm({ defaultValues: buildAddressFormValues(address) });
  const { isDirty } = useFormState({ control });
  const { disableGuard } = useDiscardGuard(isDirty);

  function closeWithMessage(message: string): void {
    showSnackbar(message);
    disableGuard();
    navigation.goBack();
  }

  function saveAddress(values: AddressFormValues): void {
    saveMutation.mutate(buildAddress(values), {
      onSuccess: () => closeWithMessage(t('addresses.saved')),
    });
  }

  function confirmDeletion({ id, name }: SavedAddressItem): void {
    requestConfirmation({
      title: t('addresses.deleteTitle', { name }),
      message: t('addresses.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
      onConfirm: () =>
        deleteMutation.mutate(id, { onSuccess: () => closeWithMessage(t('addresses.deleted')) }),
    });
  }

  return (
    <>
      <ScrollContent gap="lg">
        <AddressFields control={control} />
        {address && (
          <Button
            variant="danger"
            icon="trash-outline"
            requiresNetwork
            label={t('addresses.delete')}
            isLoading={deleteMutation.isPending}
            onPress={() => confirmDeletion(address)}
          />
        )}
      </ScrollContent>
      <Footer>
        <ErrorNotice error={saveMutation.error} />
        <Button
          requiresNetwork
          label={t('addresses.save')}
          isLoading={saveMutation.isPending}
          onPress={handleSubmit(saveAddress)}
        />
      </Footer>
    </>
  );
}
