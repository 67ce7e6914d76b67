import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedAddressList } from '@/components/address/SavedAddressList';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useSavedAddressesQuery } from '@/hooks/learners/useSavedAddresses';

export function SavedAddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const addressesQuery = useSavedAddressesQuery();
  return (
    <Screen>
      <Header title={t('addresses.title')} />
      <QueryContent query={addressesQuery}>
        {(addresses) => <SavedAddressList addresses={addresses} />}
      </QueryContent>
    </Screen>
  );
}
