import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentMethod } from '@/api/generated';
import { LocationField } from '@/components/map/LocationField';
import { Artwork } from '@/components/ui/Artwork';
import { FieldError } from '@/components/ui/FieldError';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Slider } from '@/components/ui/Slider';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_ICONS } from '@/constants/paymentMethods';
import { SUBJECT_ARTWORK, SUBJECTS } from '@/constants/subjects';
import { MAX_TRAVEL_RADIUS_KM } from '@/constants/teacherProfile';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { toggleItem } from '@/utils/arrays';
import type { TeacherFormValues } from '@/utils/teacherForm';

import { AgeGroupsField } from './AgeGroupsField';
import { EditableList } from './EditableList';
import { NoticeField } from './NoticeField';
import { SubjectPriceSheet } from './SubjectPriceSheet';

interface OfferFieldsProps {
  /** The payment methods that the server supports. */
  offeredMethods: PaymentMethod[];
}

function SubjectsField(): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const { field, fieldState } = useController<TeacherFormValues, 'subjects'>({
    name: 'subjects',
    rules: { required: t('application.subjects.required') },
  });

  return (
    <>
      <SectionHeader title={t('application.subjects.title')} />
      <EditableList
        items={field.value}
        maxCount={SUBJECTS.length}
        addLabel={t('application.subjects.add')}
        getRowProps={({ subject, pricePerHourSatang }) => ({
          leading: <Artwork name={SUBJECT_ARTWORK[subject]} size={28} />,
          title: t(`common.subjects.${subject}`),
          value: t('application.subjects.hourlyPrice', { price: formatBaht(pricePerHourSatang) }),
        })}
        ItemSheet={SubjectPriceSheet}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function AreaFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { field: radiusField } = useController<TeacherFormValues, 'radiusKm'>({ name: 'radiusKm' });
  const { field: locationField, fieldState } = useController<TeacherFormValues, 'location'>({
    name: 'location',
    rules: { required: t('application.area.required') },
  });

  return (
    <>
      <SectionHeader title={t('application.area.title')} />
      <Column gap="sm" style={styles.location}>
        <LocationField
          value={locationField.value}
          getArea={(center) => (center ? { center, radiusKm: radiusField.value } : undefined)}
          onChange={locationField.onChange}
        />
        <Text variant="caption" color="textSecondary">
          {t('application.area.privacy')}
        </Text>
        <FieldError message={fieldState.error?.message} />
      </Column>
      <Slider
        label={t('application.area.radius')}
        value={radiusField.value}
        min={1}
        max={MAX_TRAVEL_RADIUS_KM}
        formatValue={formatDistance}
        onChange={radiusField.onChange}
      />
    </>
  );
}

function PaymentMethodsField({ offeredMethods }: OfferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TeacherFormValues, 'paymentMethods'>({
    name: 'paymentMethods',
    rules: {
      validate: (methods) =>
        methods.some((method) => offeredMethods.includes(method)) ||
        t('application.payment.required'),
    },
  });

  return (
    <>
      <SectionHeader title={t('application.payment.title')} />
      {offeredMethods.map((method) => (
        <SwitchRow
          key={method}
          icon={PAYMENT_METHOD_ICONS[method]}
          title={t(`common.paymentMethods.${method}`)}
          subtitle={t(`application.payment.${method}`)}
          isOn={field.value.includes(method)}
          onChange={() => field.onChange(toggleItem(field.value, method))}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

/** Needs a `FormProvider` of `TeacherFormValues`. */
export function OfferFields({ offeredMethods }: OfferFieldsProps): ReactElement {
  return (
    <>
      <SubjectsField />
      <AgeGroupsField />
      <AreaFields />
      <NoticeField />
      <PaymentMethodsField offeredMethods={offeredMethods} />
    </>
  );
}

const styles = StyleSheet.create({
  location: { marginBottom: SPACING.md },
});
