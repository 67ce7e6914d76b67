import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { DAY_MS, getTimestamp, type Instant } from '@/utils/dates';

const OVERDUE_THRESHOLD_MS = 2 * DAY_MS;

export function WaitingBadge({ since }: { since: Instant }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatters();
  const elapsedMs = useNow() - getTimestamp(since);

  return (
    <Badge
      tone={elapsedMs < OVERDUE_THRESHOLD_MS ? 'warning' : 'error'}
      label={t('admin.waiting', { duration: formatTimeSpan(elapsedMs) })}
    />
  );
}
