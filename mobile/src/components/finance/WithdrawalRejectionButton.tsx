import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffWithdrawal } from '@/api/generated';
import { ReasonSheet } from '@/components/admin/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRejectWithdrawalMutation } from '@/hooks/admin/useFinance';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Rejects a withdrawal that nobody has taken, and that the viewer is not allowed to take. */
export function WithdrawalRejectionButton({
  withdrawal,
}: {
  withdrawal: StaffWithdrawal;
}): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht, getDisplayName } = useFormatters();
  const rejectMutation = useRejectWithdrawalMutation(withdrawal.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amount = formatExactBaht(withdrawal.amountSatang);

  return (
    <>
      <Button
        variant="danger"
        label={t('finance.reject.label')}
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('finance.reject.title', { amount })}
          confirmLabel={t('finance.reject.label')}
          successMessage={t('finance.reject.success', { amount })}
          isDestructive
          audience="payee"
          mutation={rejectMutation}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text>{t('finance.reject.message', { name: getDisplayName(withdrawal.user) })}</Text>
        </ReasonSheet>
      )}
    </>
  );
}
