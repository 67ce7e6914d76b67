import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { type StaffUserDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';

import { PayoutSheet } from './PayoutSheet';
import { RestoreSheet, SuspendSheet } from './SuspensionSheets';

type SheetName = 'suspend' | 'restore' | 'payout';

export function AccountActions({ user }: { user: StaffUserDetail }): ReactElement {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sheetProps = { user, onClose: () => setSheetName(null) };

  return (
    <>
      <Footer>
        {user.suspendedAt === null ? (
          <Button
            variant="danger"
            label={t('admin.suspend.label')}
            requiresNetwork
            onPress={() => setSheetName('suspend')}
          />
        ) : (
          <ButtonRow>
            {user.wallet.spendableSatang > 0 && (
              <Button
                variant="secondary"
                label={t('admin.payout.label')}
                requiresNetwork
                onPress={() => setSheetName('payout')}
              />
            )}
            <Button
              label={t('admin.restore.label')}
              requiresNetwork
              onPress={() => setSheetName('restore')}
            />
          </ButtonRow>
        )}
      </Footer>
      {sheetName && (
        <Portal>
          {sheetName === 'suspend' && <SuspendSheet {...sheetProps} />}
          {sheetName === 'restore' && <RestoreSheet {...sheetProps} />}
          {sheetName === 'payout' && <PayoutSheet {...sheetProps} />}
        </Portal>
      )}
    </>
  );
}
