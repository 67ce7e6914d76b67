import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedAddressForm } from '@/components/address/SavedAddressForm';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';
import { useSavedAddressesQuery } from '@/hooks/learners/useSavedAddresses';
import type { ScreenProps } from '@/navigation/types';

export function AddressEditorScreen({ route }: ScreenProps<'AddressEditor'>): ReactElement {
  const { addressId } = route.params;
  const { t } = useTranslation();
  const addressesQuery = useSavedAddressesQuery();
  return (
    <Screen>
      <Header title={t(addressId ? 'addresses.editTitle' : 'addresses.newTitle')} />
      <QueryContent
        query={addressesQuery}
        skeleton={<SkeletonBlock height={260} borderRadius={RADIUS.lg} />}
      >
        {(addresses) => (
          <SavedAddressForm address={addresses.find(({ id }) => id === addressId) ?? null} />
        )}
      </QueryContent>
    </Screen>
  );
}
