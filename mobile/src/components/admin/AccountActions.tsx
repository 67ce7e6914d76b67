import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffUserDetail } from '@/api/generated';
import { DebtTransferSheet } from '@/components/finance/DebtTransferSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';

import { PayoutSheet } from './PayoutSheet';
import { RestoreSheet, SuspendSheet } from './SuspensionSheets';

type SheetName = 'suspend' | 'restore' | 'payout' | 'debtTransfer';

export function AccountActions({ user }: { user: StaffUserDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sheetProps = { user, onClose: () => setSheetName(null) };
  const isDeleted = user.deletedAt !== null;
  const isActive = !isDeleted && user.suspendedAt === null;
  const canPayOut = !isActive && user.wallet.spendableSatang > 0;
  const hasDebt = user.wallet.debtSatang > 0;
  if (isDeleted && !canPayOut && !hasDebt) return null;

  return (
    <>
      <Footer>
        <ButtonRow>
          {isActive && (
            <Button
              variant="danger"
              label={t('admin.suspend.label')}
              requiresNetwork
              onPress={() => setSheetName('suspend')}
            />
          )}
          {canPayOut && (
            <Button
              variant="secondary"
              label={t('admin.payout.label')}
              requiresNetwork
              onPress={() => setSheetName('payout')}
            />
          )}
          {hasDebt && (
            <Button
              variant="secondary"
              label={t('finance.debtTransfer.label')}
              requiresNetwork
              onPress={() => setSheetName('debtTransfer')}
            />
          )}
          {!isActive && !isDeleted && (
            <Button
              label={t('admin.restore.label')}
              requiresNetwork
              onPress={() => setSheetName('restore')}
            />
          )}
        </ButtonRow>
      </Footer>
      {sheetName === 'suspend' && <SuspendSheet {...sheetProps} />}
      {sheetName === 'restore' && <RestoreSheet {...sheetProps} />}
      {sheetName === 'payout' && <PayoutSheet {...sheetProps} />}
      {sheetName === 'debtTransfer' && <DebtTransferSheet {...sheetProps} />}
    </>
  );
}
