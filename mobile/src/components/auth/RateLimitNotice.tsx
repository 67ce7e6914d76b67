import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useRemainingSeconds } from '@/hooks/ui/useRemainingSeconds';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

interface RateLimitNoticeProps {
  resendAt: number;
  onEnterCode: () => void;
}

/** Counts down to the next permitted code request, and offers to enter the code already sent. */
export function RateLimitNotice({
  resendAt,
  onEnterCode,
}: RateLimitNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(resendAt);
  useAnnouncement(t('errors.code_rate_limited'));

  if (remainingSeconds === 0) return null;
  return (
    <Column gap="xs">
      <Notice
        tone="warning"
        icon="time"
        message={t('auth.signIn.rateLimited', { time: formatMinutesAndSeconds(remainingSeconds) })}
      />
      <Button variant="link" label={t('auth.signIn.enterCode')} onPress={onEnterCode} />
    </Column>
  );
}
