import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdminPayment } from '@/api/generated';
import { StaffPaymentRow } from '@/components/finance/StaffPaymentRow';
import { TransferSheet } from '@/components/finance/TransferSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BANK_REFERENCE_LENGTH } from '@/constants/banks';
import { SPACING } from '@/constants/theme';
import { usePaymentSearchQuery } from '@/hooks/admin/useFinance';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';

export function PaymentLookupScreen({ route }: ScreenProps<'PaymentLookup'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedPayment, setSelectedPayment] = useState<AdminPayment | null>(null);
  const reference = useDebouncedValue(searchText.trim());
  const paymentsQuery = usePaymentSearchQuery(reference, route.params?.payerId);
  // A transfer can arrive while its sheet is open.
  const openPayment =
    paymentsQuery.data?.find(({ id }) => id === selectedPayment?.id) ?? selectedPayment;
  const emptyStateName = reference ? 'noMatch' : 'empty';

  return (
    <Screen>
      <Header title={t('finance.payments.title')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('finance.payments.search')}
          value={searchText}
          maxLength={MAX_BANK_REFERENCE_LENGTH}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={paymentsQuery}
        renderItem={(payment) => (
          <Touchable onPress={() => setSelectedPayment(payment)}>
            <StaffPaymentRow payment={payment} />
          </Touchable>
        )}
        emptyState={
          <EmptyState
            artwork="magnifier"
            title={t(`finance.payments.${emptyStateName}.title`)}
            message={t(`finance.payments.${emptyStateName}.message`)}
          />
        }
      />
      {openPayment && (
        <TransferSheet payment={openPayment} onClose={() => setSelectedPayment(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
