import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SavedAddressItem } from '@/api/generated';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function SavedAddressList({ addresses }: { addresses: SavedAddressItem[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAction = {
    label: t('addresses.add'),
    onPress: () => navigation.navigate('AddressEditor', {}),
  };

  if (addresses.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          artwork="house"
          title={t('addresses.emptyTitle')}
          message={t('addresses.emptyMessage')}
          action={addAction}
        />
      </ScrollContent>
    );
  }
  return (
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
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: SPACING.lg },
});
