import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationField } from '@/components/map/LocationField';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import {
  type AddressFormValues,
  MAX_ADDRESS_NAME_LENGTH,
  MAX_ADDRESS_NOTE_LENGTH,
} from '@/utils/addresses';
import type { MapArea } from '@/utils/maps';

interface AddressFieldsProps {
  control: Control<AddressFormValues>;
  area?: MapArea;
  isNameOptional?: boolean;
  /** Hides the map, unless the pin has an error. */
  isCompact?: boolean;
}

export function AddressFields({
  control,
  area,
  isNameOptional,
  isCompact,
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: pointField, fieldState: pointState } = useController({
    control,
    name: 'point',
    rules: { required: t('addresses.pinRequired') },
  });
  const isMapCollapsed = isCompact && !pointState.error;

  return (
    <Column gap="lg">
      <Column style={isMapCollapsed ? styles.collapsedMap : styles.map}>
        <LocationField
          value={pointField.value}
          getArea={() => area}
          onChange={pointField.onChange}
        />
        <FieldError message={pointState.error?.message} />
      </Column>
      <FormTextField
        control={control}
        name="note"
        label={t('addresses.note')}
        placeholder={t('addresses.notePlaceholder')}
        autoComplete="street-address"
        enterKeyHint="done"
        characterLimit={MAX_ADDRESS_NOTE_LENGTH}
        rules={{ validate: (note) => note.trim() !== '' || t('addresses.noteRequired') }}
      />
      <FormTextField
        control={control}
        name="name"
        label={t(isNameOptional ? 'addresses.optionalName' : 'addresses.name')}
        placeholder={t('addresses.namePlaceholder')}
        autoComplete="off"
        enterKeyHint="done"
        characterLimit={MAX_ADDRESS_NAME_LENGTH}
        rules={{
          validate: (name) => isNameOptional || name.trim() !== '' || t('addresses.nameRequired'),
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { marginVertical: SPACING.xs },
  collapsedMap: { height: 0, overflow: 'hidden' },
});
