import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaRequest } from '@/api/generated';
import { ReplyButtons } from '@/components/booking/ReplyButtons';
import { Badge } from '@/components/ui/Badge';
import { useWalletQuery } from '@/hooks/money/useWallet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { isActionAllowed } from '@/utils/bookings';

import { AnswerRow } from './AnswerRow';

export function RequestRow({ request }: { request: AgendaRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime, formatDistance, formatDuration, joinDetails } =
    useFormatters();
  const isCashBlocked = useWalletQuery().data?.isCashBlocked;
  const { booking, lessonCount, freeLessonCount, travel } = request;
  const isCash = booking.paymentMethod === 'cash';
  const earningSatang = (booking.earningSatang ?? 0) * freeLessonCount;

  function getObstacle(): string | undefined {
    if (!isActionAllowed(booking, 'accept')) return t('dashboard.requests.blocked');
    if (freeLessonCount === 0) return t('dashboard.requests.notFree');
    return isCash && isCashBlocked ? t('dashboard.requests.cashPaused') : undefined;
  }

  const obstacle = getObstacle();
  const details = [
    joinDetails(formatDateTime(booking.startAt), formatDuration(booking.durationMin)),
    !obstacle && t('dashboard.requests.earning', { amount: formatBaht(earningSatang) }),
  ];

  return (
    <AnswerRow
      answer={request}
      details={details}
      buttons={
        <ReplyButtons booking={booking} lessonCount={lessonCount} canAccept={!obstacle} isCompact />
      }
    >
      {obstacle && <Badge tone="error" label={obstacle} />}
      {!obstacle && freeLessonCount < lessonCount && (
        <Badge
          tone="warning"
          label={t('dashboard.requests.partlyFree', { free: freeLessonCount, total: lessonCount })}
        />
      )}
      {lessonCount > 1 && (
        <Badge
          tone="accent"
          icon="repeat"
          label={t('booking.weeklyLessonCount', { count: lessonCount })}
        />
      )}
      {booking.learnerCount > 1 && (
        <Badge
          tone="accent"
          icon="people"
          label={t('booking.learnerCount', { count: booking.learnerCount })}
        />
      )}
      {isCash && (
        <Badge tone="neutral" icon="cash-outline" label={t('common.paymentMethods.cash')} />
      )}
      {!travel.fromPrevious && (
        <Badge tone="neutral" icon="home-outline" label={formatDistance(booking.distanceKm)} />
      )}
    </AnswerRow>
  );
}
