import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ClosingPayoutSheet } from '@/components/wallet/ClosingPayoutSheet';
import { WithdrawalHoldNotice } from '@/components/wallet/WithdrawalHoldNotice';
import { useDeleteAccountMutation } from '@/hooks/account/useAccount';
import { useWalletQuery } from '@/hooks/money/useWallet';

import { DeletionRefusal, isDeletionRefusal } from './DeletionRefusal';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAccountMutation();
  const wallet = useWalletQuery().data;
  const serverErrorCode = getErrorCode(deleteMutation.error);
  // The wallet shows a closing payout whose response was lost.
  const isBeingPaidOut =
    serverErrorCode === 'account_has_balance' && wallet?.withdrawalsInReviewSatang;
  const errorCode = isBeingPaidOut ? 'account_has_pending_withdrawal' : serverErrorCode;
  const canPayOut = wallet && wallet.balanceSatang > 0 && wallet.pendingSatang === 0;

  if (errorCode === 'account_has_balance' && wallet?.withdrawalsHeldUntil) {
    return (
      <Sheet title={t('account.deletion.refusedTitle')} onClose={onClose}>
        <WithdrawalHoldNotice heldUntil={wallet.withdrawalsHeldUntil} />
      </Sheet>
    );
  }
  if (errorCode === 'account_has_balance' && canPayOut) {
    return <ClosingPayoutSheet wallet={wallet} onClose={onClose} />;
  }
  if (isDeletionRefusal(errorCode)) {
    return (
      <Sheet title={t('account.deletion.refusedTitle')} onClose={onClose}>
        <DeletionRefusal code={errorCode} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={deleteMutation.error} />
      <ButtonRow>
        <Button variant="secondary" label={t('account.deletion.keep')} onPress={onClose} />
        <Button
          variant="danger"
          label={t('account.deletion.confirm')}
          requiresNetwork
          isLoading={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate()}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t('account.deletion.title')}
      subtitle={t('account.deletion.hint')}
      footer={footer}
      onClose={onClose}
    >
      <ListRow
        icon="trash-outline"
        title={t('account.deletion.erasedTitle')}
        subtitle={t('account.deletion.erased')}
      />
      <ListRow
        icon="receipt-outline"
        title={t('account.deletion.keptTitle')}
        subtitle={t('account.deletion.kept')}
      />
      <ListRow
        icon="shield-outline"
        title={t('safety.retention.title')}
        subtitle={t('safety.retention.summary')}
      />
    </Sheet>
  );
}
