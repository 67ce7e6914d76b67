import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { AvailabilityEditor } from '@/hooks/useAvailability';
import { useFormatters } from '@/hooks/useFormatters';
import {
  countDays,
  type DateOverride,
  listOverrides,
  type OverrideKind,
} from '@/utils/dateOverrides';

import { OverrideSheet } from './OverrideSheet';

interface OverrideRowProps {
  override: DateOverride;
  onPress: () => void;
}

const KIND_ICONS: Record<OverrideKind, IconName> = {
  dayOff: 'close-circle-outline',
  blockedHours: 'remove-circle-outline',
  extraHours: 'add-circle-outline',
};

function OverrideRow({ override, onPress }: OverrideRowProps): ReactElement {
  const { kind, firstDate, lastDate, window } = override;
  const { t } = useTranslation();
  const { formatDate, formatWindow, joinDetails } = useFormatters();
  const dayCount = countDays(override);
  const rowProps = { icon: KIND_ICONS[kind], onPress };

  if (dayCount > 1) {
    return (
      <ListRow
        {...rowProps}
        title={t('availability.dates.range', {
          firstDate: formatDate(firstDate, 'short'),
          lastDate: formatDate(lastDate, 'short'),
        })}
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
      )}
    />
  );
}

export function OverridesSection(editor: AvailabilityEditor): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<{ savedOverride?: DateOverride } | null>(null);
  const overrides = listOverrides(editor.availability);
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
            onPress={() => setOpenSheet({})}
          />
        }
      />
      {overrides.length === 0 && <Text color="textSecondary">{t('availability.dates.empty')}</Text>}
      {overrides.map((override, index) => (
        <OverrideRow
          key={index}
          override={override}
          onPress={() => setOpenSheet({ savedOverride: override })}
        />
      ))}
      {openSheet && (
        <Portal>
          <OverrideSheet {...editor} {...openSheet} onClose={() => setOpenSheet(null)} />
        </Portal>
      )}
    </>
  );
}
