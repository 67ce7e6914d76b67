import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithdrawalState, WithdrawalSummary } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

const STATE_TONES: Record<WithdrawalState, Tone> = {
  requested: 'warning',
  paid: 'success',
  rejected: 'error',
};

export function WithdrawalBadge({ state }: { state: WithdrawalState }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} label={t(`wallet.withdrawal.states.${state}`)} />;
}

export function WithdrawalHistory({ withdrawal }: { withdrawal: WithdrawalSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { state, createdAt, decidedAt, bankReference, rejectReason } = withdrawal;
  return (
    <>
      <ListRow title={t('wallet.withdrawal.requestedAt')} value={formatDateTime(createdAt)} />
      {decidedAt && (
        <ListRow title={t(`wallet.withdrawal.states.${state}`)} value={formatDateTime(decidedAt)} />
      )}
      {bankReference && (
        <ListRow title={t('wallet.withdrawal.bankReference')} subtitle={bankReference} />
      )}
      {rejectReason && (
        <ListRow title={t('wallet.withdrawal.rejectReason')} subtitle={rejectReason} />
      )}
    </>
  );
}
