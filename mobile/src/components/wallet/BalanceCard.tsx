import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WalletSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { useSupportContact } from '@/hooks/safety/useSupportContact';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { AmountCard } from './AmountCard';

function SettleButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: config } = useServerConfigQuery();
  const supportContact = useSupportContact();
  if (!config?.paymentMethods.includes('qr')) {
    return (
      supportContact && (
        <Button
          variant="accent"
          icon="mail-outline"
          label={t('wallet.debt.askHowToPay')}
          isCompact
          onPress={supportContact.composeEmail}
        />
      )
    );
  }
  return (
    <Button
      variant="accent"
      icon="qr-code-outline"
      label={t('wallet.debt.settle')}
      isCompact
      requiresNetwork
      onPress={() => navigation.navigate('DebtPayment')}
    />
  );
}

export function BalanceCard({ wallet }: { wallet: WalletSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatExactBaht } = useFormatters();
  const isLearner = useCurrentUser().role === 'learner';

  function listNotes(): string[] {
    const notes = [];
    if (wallet.pendingSatang > 0) {
      notes.push(t('wallet.availableNow', { amount: formatExactBaht(wallet.spendableSatang) }));
    }
    if (wallet.withdrawalsInReviewSatang > 0) {
      notes.push(
        t('wallet.inReview', { amount: formatExactBaht(wallet.withdrawalsInReviewSatang) }),
      );
    }
    if (wallet.debtSatang > 0) {
      notes.push(t(isLearner ? 'wallet.debt.reversedRefund' : 'wallet.debt.hint'));
    }
    if (notes.length > 0) return notes;
    return [t(wallet.balanceSatang > 0 ? 'wallet.balanceHint' : 'wallet.zeroBalanceHint')];
  }

  return (
    <AmountCard label={t('wallet.balance')} amountSatang={wallet.balanceSatang}>
      <Row gap="md" isWrapping>
        <Column style={styles.notes}>
          {listNotes().map((note) => (
            <Text key={note} variant="caption" color="onDarkSecondary">
              {note}
            </Text>
          ))}
        </Column>
        {wallet.debtSatang > 0 && <SettleButton />}
        {wallet.spendableSatang > 0 && !wallet.withdrawalsHeldUntil && (
          <Button
            variant="accent"
            label={t('wallet.withdraw.title')}
            isCompact
            requiresNetwork
            onPress={() => navigation.navigate('Withdraw')}
          />
        )}
      </Row>
    </AmountCard>
  );
}

const styles = StyleSheet.create({
  notes: { flexGrow: 1, flexBasis: 150 },
});
