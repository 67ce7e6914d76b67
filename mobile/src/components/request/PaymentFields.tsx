import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingQuote } from '@/api/generated';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_ICONS } from '@/constants/paymentMethods';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

import type { RequestFieldProps } from './types';

interface PaymentFieldsProps extends RequestFieldProps {
  quote: BookingQuote | undefined;
}

export function PaymentFields({
  teacher,
  draft,
  quote,
  onChange,
}: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getFirstName } = useFormatters();
  const name = getFirstName(teacher);
  const spendableSatang = quote?.walletSpendableSatang ?? 0;
  const isPrepaid = draft.paymentMethod !== 'cash' || draft.applyWalletCredit;
  return (
    <>
      <SectionHeader title={t('request.payment.title')} />
      {spendableSatang > 0 && (
        <SwitchRow
          icon="wallet-outline"
          title={t('request.payment.useWallet')}
          subtitle={t('request.payment.walletBalance', { amount: formatBaht(spendableSatang) })}
          isOn={draft.applyWalletCredit}
          onChange={(applyWalletCredit) => onChange({ applyWalletCredit })}
        />
      )}
      {teacher.paymentMethods.map((paymentMethod) => (
        <RadioRow
          key={paymentMethod}
          icon={PAYMENT_METHOD_ICONS[paymentMethod]}
          title={t(`common.paymentMethods.${paymentMethod}`)}
          subtitle={t(`request.payment.hints.${paymentMethod}`, { name })}
          isSelected={paymentMethod === draft.paymentMethod}
          onSelect={() => onChange({ paymentMethod })}
        />
      ))}
      {!teacher.paymentMethods.includes(draft.paymentMethod) && (
        <FieldError
          message={
            teacher.paymentMethods.length > 0
              ? t('errors.payment_method_unavailable')
              : t('request.payment.none', { name })
          }
        />
      )}
      <Row gap="md" style={styles.cancellationRule}>
        <Icon name="shield-checkmark-outline" color="accentText" />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {t(isPrepaid ? 'request.cancellationRule' : 'request.cashCancellationRule')}
          </Text>
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  cancellationRule: { marginTop: SPACING.lg },
});
