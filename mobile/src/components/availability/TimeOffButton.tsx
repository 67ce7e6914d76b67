import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { buildDayOff, type DateOverride } from '@/utils/dateOverrides';
import { getBangkokDate } from '@/utils/dates';

import { OverrideSheet } from './OverrideSheet';

/** Opens the time-off sheet with today selected. */
export function TimeOffButton(): ReactElement {
  const { t } = useTranslation();
  const [dayOff, setDayOff] = useState<DateOverride | null>(null);
  return (
    <>
      <Button
        variant="link"
        isCompact
        requiresNetwork
        label={t('availability.timeOff.take')}
        onPress={() => setDayOff(buildDayOff(getBangkokDate(Date.now())))}
      />
      {dayOff && <OverrideSheet initialOverride={dayOff} onClose={() => setDayOff(null)} />}
    </>
  );
}
