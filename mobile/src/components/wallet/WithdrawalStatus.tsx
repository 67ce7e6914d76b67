import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WithdrawalState, WithdrawalSummary } from '@/api/generated';
import { StaffReasonNotice } from '@/components/safety/StaffReasonNotice';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { createEnumTable } from '@/constants/enumTable';
import { SPACING, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

const STATE_TONES = createEnumTable<WithdrawalState, Tone>({
  unknown: 'neutral',
  requested: 'warning',
  paid: 'success',
  rejected: 'error',
});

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
        <View style={styles.reason}>
          <StaffReasonNotice
            icon="arrow-undo-outline"
            messageKey="safety.staffReason"
            reason={rejectReason}
            translation={withdrawal.reasonTranslation}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACING.md },
});
