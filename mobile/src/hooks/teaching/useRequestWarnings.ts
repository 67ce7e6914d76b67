import { useTranslation } from 'react-i18next';

import type { AgendaRequest } from '@/api/generated';
import { useWalletQuery } from '@/hooks/money/useWallet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { isActionAllowed } from '@/utils/bookings';

interface RequestWarnings {
  /** Why an acceptance would be refused. */
  obstacle: string | undefined;
  /** What an acceptance would leave out. */
  warnings: string[];
}

export function useRequestWarnings(request: AgendaRequest | undefined): RequestWarnings {
  const { t } = useTranslation();
  const { formatLessonDates } = useFormatters();
  const isCashBlocked = useWalletQuery().data?.isCashBlocked;

  function getObstacle({ booking, freeLessonCount }: AgendaRequest): string | undefined {
    if (!isActionAllowed(booking, 'accept')) return t('dashboard.requests.blocked');
    if (freeLessonCount === 0) return t('dashboard.requests.notFree');
    const isPaused = booking.paymentMethod === 'cash' && isCashBlocked;
    return isPaused ? t('dashboard.requests.cashPaused') : undefined;
  }

  function listWarnings({ takenStartTimes, overlapsOtherRequest }: AgendaRequest): string[] {
    const dates = formatLessonDates(takenStartTimes);
    const warnings = [];
    if (dates) warnings.push(t('dashboard.requests.takenDates', { dates }));
    if (overlapsOtherRequest) warnings.push(t('dashboard.requests.overlap'));
    return warnings;
  }

  const obstacle = request && getObstacle(request);
  return { obstacle, warnings: request && !obstacle ? listWarnings(request) : [] };
}
