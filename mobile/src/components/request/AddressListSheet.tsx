import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedAddressItem, TeacherDetail } from '@/api/generated';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { isSameAddress, type LessonAddress } from '@/utils/addresses';

interface AddressListSheetProps {
  teacher: TeacherDetail;
  savedAddresses: SavedAddressItem[];
  unsavedAddress: LessonAddress | null;
  value: LessonAddress | null;
  onSelect: (address: LessonAddress) => void;
  onOpenMap: () => void;
  onClose: () => void;
}

export function AddressListSheet({
  teacher,
  savedAddresses,
  unsavedAddress,
  value,
  onSelect,
  onOpenMap,
  onClose,
}: AddressListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();

  function renderAddress(address: LessonAddress, key?: string): ReactElement {
    return (
      <RadioRow
        key={key}
        leading={<MapThumbnail point={address} />}
        title={address.name || t('request.address.unnamed')}
        subtitle={address.address}
        isSelected={isSameAddress(address, value)}
        onSelect={() => onSelect(address)}
      />
    );
  }

  return (
    <Sheet
      title={t('request.address.title')}
      subtitle={t('request.address.privacy', { name: getFirstName(teacher) })}
      footer={
        <Button
          variant="secondary"
          icon={unsavedAddress ? 'map-outline' : 'add'}
          label={t(unsavedAddress ? 'request.address.editPin' : 'addresses.newTitle')}
          onPress={onOpenMap}
        />
      }
      onClose={onClose}
    >
      {unsavedAddress && renderAddress(unsavedAddress)}
      {savedAddresses.map((address) => renderAddress(address, address.id))}
    </Sheet>
  );
}
