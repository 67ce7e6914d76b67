import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorCode, translateErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSupportContact } from '@/hooks/safety/useSupportContact';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

type RefusalCode = Extract<ErrorCode, `account_has_${string}`>;

const ACTIONS_BY_REFUSAL: Record<RefusalCode, ('bookings' | 'wallet' | 'support')[]> = {
  account_has_open_lesson: ['bookings'],
  account_has_open_report: ['support'],
  account_has_pending_withdrawal: ['wallet'],
  account_has_balance: ['wallet'],
  account_has_debt: ['wallet'],
};

export function isDeletionRefusal(code: ErrorCode | undefined): code is RefusalCode {
  return code !== undefined && code in ACTIONS_BY_REFUSAL;
}

/** Why the account cannot be deleted yet, and where the user can resolve that. */
export function DeletionRefusal({ code }: { code: RefusalCode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supportContact = useSupportContact();
  const actions = ACTIONS_BY_REFUSAL[code];
  const reason = translateErrorCode(code, t);
  useAnnouncement(reason);

  return (
    <Column gap="lg">
      <Notice tone="warning" icon="alert-circle" message={reason} />
      {code === 'account_has_balance' && (
        <Text color="textSecondary">{t('account.deletion.pendingBalance')}</Text>
      )}
      <ButtonRow>
        {actions.includes('support') && supportContact && (
          <Button
            variant="secondary"
            label={t('account.help.contact')}
            onPress={supportContact.composeEmail}
          />
        )}
        {actions.includes('wallet') && (
          <Button
            label={t('common.actions.openWallet')}
            onPress={() => navigation.navigate('Wallet')}
          />
        )}
        {actions.includes('bookings') && (
          <Button
            label={t('account.deletion.openBookings')}
            onPress={() => navigation.navigate('UpcomingBookings')}
          />
        )}
      </ButtonRow>
    </Column>
  );
}
