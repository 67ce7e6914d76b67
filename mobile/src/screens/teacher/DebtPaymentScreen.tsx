import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openDebtPayment } from '@/api/generated';
import { PaymentFlow } from '@/components/payment/PaymentFlow';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

export function DebtPaymentScreen({ navigation }: ScreenProps<'DebtPayment'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('payment.debtTitle')} />
      <PaymentFlow
        requestPayment={() => openDebtPayment()}
        exitButton={<Button label={t('common.actions.done')} onPress={navigation.goBack} />}
      />
    </Screen>
  );
}
