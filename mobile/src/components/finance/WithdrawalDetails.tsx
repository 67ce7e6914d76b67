import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffWithdrawal } from '@/api/generated';
import { NameComparison } from '@/components/admin/NameComparison';
import { UserRow } from '@/components/admin/UserRow';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCard } from '@/components/wallet/AmountCard';
import { BankIcon } from '@/components/wallet/BankIcon';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { copyToClipboard } from '@/store/clipboard';
import { compareAccountName, type NameMatch } from '@/utils/accountNames';
import { formatAccountNumber } from '@/utils/withdrawals';

interface WithdrawalProps {
  withdrawal: StaffWithdrawal;
}

const MATCH_NOTICES: Record<NameMatch, { tone: Tone; icon: IconName }> = {
  exact: { tone: 'success', icon: 'checkmark-circle' },
  partial: { tone: 'neutral', icon: 'information-circle' },
  none: { tone: 'warning', icon: 'warning' },
};

function TransferCard({ withdrawal }: WithdrawalProps): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { accountNumber, accountLastDigits } = withdrawal;

  return (
    <AmountCard label={t('finance.review.amount')} amountSatang={withdrawal.amountSatang}>
      <Row gap="md">
        <AdaptiveRow isFlexible leading={<BankIcon bankCode={withdrawal.bankCode} />}>
          <Text variant="caption" color="onDarkSecondary">
            {t(`wallet.banks.${withdrawal.bankCode}`)}
          </Text>
          <Text variant="heading" color="onDark">
            {isolateText(
              accountNumber ? formatAccountNumber(accountNumber) : `••••••${accountLastDigits}`,
            )}
          </Text>
        </AdaptiveRow>
        {accountNumber ? (
          <IconButton
            variant="accent"
            icon="copy-outline"
            label={t('finance.review.copy')}
            onPress={() => copyToClipboard(accountNumber, t('finance.review.copied'))}
          />
        ) : null}
      </Row>
    </AmountCard>
  );
}

function AccountNameCheck({ withdrawal }: WithdrawalProps): ReactElement {
  const { t } = useTranslation();
  const { accountName, approvedName, user, state } = withdrawal;
  const nameMatch = compareAccountName(withdrawal);
  const names = [
    { label: t('finance.review.accountHolder'), name: accountName },
    approvedName === null
      ? { label: t('finance.review.profileName'), name: user.name }
      : { label: t('finance.review.approvedName'), name: approvedName },
  ];
  return (
    <NameComparison names={names}>
      {state === 'requested' && (
        <Notice
          {...MATCH_NOTICES[nameMatch]}
          message={t(`finance.review.nameMatch.${nameMatch}`)}
        />
      )}
    </NameComparison>
  );
}

export function WithdrawalDetails({ withdrawal }: WithdrawalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatExactBaht, getDisplayName } = useFormatters();
  const { state, userDebtSatang, heldUntil, queuedBy } = withdrawal;
  return (
    <Column gap="md">
      {state === 'requested' && userDebtSatang > 0 && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('finance.review.debt', { amount: formatExactBaht(userDebtSatang) })}
        />
      )}
      {state === 'requested' && heldUntil !== null && (
        <Notice
          tone="warning"
          icon="time"
          message={t('finance.review.held', { time: formatDateTime(heldUntil) })}
        />
      )}
      <UserRow user={withdrawal.user} subtitle={t('finance.review.viewUser')} />
      {withdrawal.isUserSuspended && (
        <Notice tone="error" icon="ban" message={t('finance.review.suspended')} />
      )}
      {queuedBy && (
        <Notice
          tone="neutral"
          icon="people"
          message={t('finance.review.queuedBy', { name: getDisplayName(queuedBy) })}
        />
      )}
      <TransferCard withdrawal={withdrawal} />
      <AccountNameCheck withdrawal={withdrawal} />
    </Column>
  );
}
