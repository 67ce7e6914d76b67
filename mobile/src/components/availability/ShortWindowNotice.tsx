import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { findShortWindow, type TimeWindow } from '@/utils/timeWindows';

/** Renders nothing while a lesson fits in each of one day's `windows`. */
export function ShortWindowNotice({ windows }: { windows: TimeWindow[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const shortWindow = findShortWindow(windows);
  if (!shortWindow) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      message={t('availability.window.tooShort', { hours: formatWindow(shortWindow) })}
    />
  );
}
