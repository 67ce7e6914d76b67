import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Renders nothing without a hold. */
export function WithdrawalHoldNotice({
  heldUntil,
}: {
  heldUntil: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!heldUntil) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      message={t('wallet.withdrawalHold', { time: formatDateTime(heldUntil) })}
    />
  );
}
