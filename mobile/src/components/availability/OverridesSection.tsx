import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Availability } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import {
  buildDayOff,
  countDays,
  type DateOverride,
  isOverrideBlocked,
  listOverrides,
  type OverrideKind,
} from '@/utils/dateOverrides';
import { getBangkokDate } from '@/utils/dates';

import { type OverrideDraft, OverrideSheet } from './OverrideSheet';

interface OverrideRowProps {
  override: DateOverride;
  isOverridden: boolean;
  onPress: () => void;
}

const KIND_ICONS: Record<OverrideKind, IconName> = {
  dayOff: 'close-circle-outline',
  blockedHours: 'remove-circle-outline',
  extraHours: 'add-circle-outline',
};

function OverrideRow({ override, isOverridden, onPress }: OverrideRowProps): ReactElement {
  const { kind, firstDate, lastDate, window } = override;
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatWindow, joinDetails } = useFormatters();
  const dayCount = countDays(override);
  const rowProps = { icon: KIND_ICONS[kind], onPress };

  if (dayCount > 1) {
    return (
      <ListRow
        {...rowProps}
        title={formatDateRange(firstDate, lastDate, 'short')}
        subtitle={t('availability.dates.daysOff', { count: dayCount })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={formatDate(firstDate, 'long')}
      subtitle={joinDetails(
        t(`availability.dates.kinds.${kind}`),
        kind !== 'dayOff' && formatWindow(window),
        isOverridden && t('availability.dates.overridden'),
      )}
    />
  );
}

export function OverridesSection({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<OverrideDraft | null>(null);
  const overrides = listOverrides(availability);
  return (
    <>
      <SectionHeader
        title={t('availability.dates.title')}
        action={
          <Button
            variant="link"
            requiresNetwork
            label={t('availability.dates.add')}
            aria-label={t('availability.dates.addTitle')}
            onPress={() => setDraft({ initialOverride: buildDayOff(getBangkokDate(Date.now())) })}
          />
        }
      />
      {overrides.length === 0 && <Text color="textSecondary">{t('availability.dates.empty')}</Text>}
      {overrides.map((override, index) => (
        <OverrideRow
          key={index}
          override={override}
          isOverridden={isOverrideBlocked(availability, override)}
          onPress={() => setDraft({ initialOverride: override, isSaved: true })}
        />
      ))}
      {draft && <OverrideSheet {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}
