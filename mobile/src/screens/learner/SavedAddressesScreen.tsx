import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapThumbnail } from '@/components/map/MapThumbnail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSavedAddressesQuery } from '@/hooks/useSavedAddresses';
import type { ScreenProps } from '@/navigation/types';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>): ReactElement {
  const { t } = useTranslation();
  const addressesQuery = useSavedAddressesQuery();
  const addAction = {
    label: t('addresses.add'),
    onPress: () => navigation.navigate('AddressEditor', {}),
  };

  return (
    <Screen>
      <Header title={t('addresses.title')} />
      <QueryContent query={addressesQuery}>
        {(addresses) =>
          addresses.length === 0 ? (
            <ScrollContent>
              <EmptyState
                artwork="house"
                title={t('addresses.emptyTitle')}
                message={t('addresses.emptyMessage')}
                action={addAction}
              />
            </ScrollContent>
          ) : (
            <>
              <ScrollContent>
                {addresses.map((address) => (
                  <ListRow
                    key={address.id}
                    leading={<MapThumbnail point={address} />}
                    title={address.name}
                    subtitle={address.address}
                    onPress={() => navigation.navigate('AddressEditor', { addressId: address.id })}
                  />
                ))}
                <Text variant="caption" color="textSecondary" style={styles.privacyNote}>
                  {t('addresses.privacy')}
                </Text>
              </ScrollContent>
              <Footer>
                <Button {...addAction} icon="add" requiresNetwork />
              </Footer>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: SPACING.lg },
});
