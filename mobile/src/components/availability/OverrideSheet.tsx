import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Availability } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import type { AvailabilityEditor } from '@/hooks/useAvailability';
import { useNow } from '@/hooks/useNow';
import { showSnackbar } from '@/store/snackbar';
import {
  addOverride,
  buildDayOff,
  type DateOverride,
  isOverrideBlocked,
  OVERRIDE_KINDS,
  removeOverride,
} from '@/utils/dateOverrides';
import { getBangkokDate } from '@/utils/dates';
import { isValidWindow } from '@/utils/timeWindows';

import { OverrideDateFields } from './OverrideDateFields';
import { WindowFields } from './WindowFields';

interface OverrideSheetProps extends AvailabilityEditor {
  /** Absent when adding one. */
  savedOverride?: DateOverride;
  onClose: () => void;
}

export function OverrideSheet({
  availability,
  saveEdit,
  savedOverride,
  onClose,
}: OverrideSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = getBangkokDate(useNow());
  const [editedOverride, setEditedOverride] = useState<DateOverride | null>(null);
  const override = editedOverride ?? savedOverride ?? buildDayOff(today);

  function applyOverride(current: Availability): Availability {
    return addOverride(savedOverride ? removeOverride(current, savedOverride) : current, override);
  }

  function handleSave(): void {
    saveEdit(applyOverride);
    onClose();
  }

  function handleRemove(removedOverride: DateOverride): void {
    saveEdit((current) => removeOverride(current, removedOverride));
    showSnackbar(t('availability.dates.removed'), {
      label: t('common.actions.undo'),
      onPress: () => saveEdit((current) => addOverride(current, removedOverride)),
    });
    onClose();
  }

  const hasWindow = override.kind !== 'dayOff';
  const hasNoEffect = isOverrideBlocked(applyOverride(availability), override);
  const footer = (
    <ButtonRow>
      {savedOverride && (
        <Button
          variant="danger"
          requiresNetwork
          label={t('common.actions.remove')}
          onPress={() => handleRemove(savedOverride)}
        />
      )}
      <Button
        requiresNetwork
        label={t('common.actions.save')}
        disabled={hasNoEffect || (hasWindow && !isValidWindow(override.window))}
        onPress={handleSave}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t(savedOverride ? 'availability.dates.editTitle' : 'availability.dates.addTitle')}
      subtitle={t('availability.bookingsStay')}
      footer={footer}
      hasUnsavedChanges={editedOverride !== null}
      onClose={onClose}
    >
      <Row gap="sm" isWrapping style={styles.kinds}>
        {OVERRIDE_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`availability.dates.kinds.${kind}`)}
            isSelected={kind === override.kind}
            onPress={() => setEditedOverride({ ...override, kind })}
            style={styles.kind}
          />
        ))}
      </Row>
      <Column gap="sm">
        <OverrideDateFields override={override} today={today} onChange={setEditedOverride} />
        {hasWindow && (
          <WindowFields
            window={override.window}
            onChange={(window) => setEditedOverride({ ...override, window })}
          />
        )}
      </Column>
      {hasNoEffect && <FieldError message={t('availability.dates.extraHoursBlocked')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kinds: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
  kind: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
