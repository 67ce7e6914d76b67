import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { Availability } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorMessage, ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import {
  hasUnreviewedLessons,
  type HoursChange,
  NO_DECISIONS,
  useAvailabilityQuery,
  useSaveHoursMutation,
} from '@/hooks/teaching/useAvailability';
import { useNow } from '@/hooks/ui/useNow';
import { showSnackbar } from '@/store/snackbar';
import {
  addOverride,
  coversExtraHours,
  type DateOverride,
  getTimeOffPeriod,
  hasOverridePassed,
  isOverrideBlocked,
  listDateWindows,
  removeOverride,
} from '@/utils/dateOverrides';
import { isValidWindow } from '@/utils/timeWindows';

import { CoveredLessonsSheet } from './CoveredLessonsSheet';
import { OverrideFields } from './OverrideFields';
import { ShortWindowNotice } from './ShortWindowNotice';

export interface OverrideDraft {
  initialOverride: DateOverride;
  /** The sheet edits or removes `initialOverride`, instead of adding it. */
  isSaved?: boolean;
}

const UNKNOWN_HOURS: Availability = { rules: [], exceptions: [] };

export function OverrideSheet({
  initialOverride,
  isSaved,
  onClose,
}: OverrideDraft & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const savedAvailability = useAvailabilityQuery().data ?? UNKNOWN_HOURS;
  const saveMutation = useSaveHoursMutation();
  const [override, setOverride] = useState(initialOverride);
  const now = useNow();
  const isTimeOff = override.kind !== 'extraHours';

  if (saveMutation.isError && hasUnreviewedLessons(saveMutation.error)) {
    const { change } = saveMutation.variables;
    return <CoveredLessonsSheet change={change} onSaved={onClose} onClose={saveMutation.reset} />;
  }

  function applyOverride(current: Availability): Availability {
    return addOverride(isSaved ? removeOverride(current, initialOverride) : current, override);
  }

  function saveChange(change: HoursChange, showResult: () => void): void {
    function handleSuccess(): void {
      showResult();
      onClose();
    }
    saveMutation.mutate({ change, decisions: NO_DECISIONS }, { onSuccess: handleSuccess });
  }

  function handleSave(): void {
    const isNewTimeOff = !isSaved && isTimeOff;
    const change = isNewTimeOff ? { timeOff: getTimeOffPeriod(override) } : { edit: applyOverride };
    saveChange(change, () => showSnackbar(t('availability.saved')));
  }

  function undoRemoval(): void {
    const change: HoursChange = { edit: (current) => addOverride(current, initialOverride) };
    saveMutation.mutateAsync({ change, decisions: {} }).catch(showError);
  }

  function handleRemove(): void {
    saveChange({ edit: (current) => removeOverride(current, initialOverride) }, () =>
      showSnackbar(t('availability.dates.removed'), {
        label: t('common.actions.undo'),
        onPress: undoRemoval,
      }),
    );
  }

  const availability = applyOverride(savedAvailability);
  const isValid = override.kind === 'dayOff' || isValidWindow(override.window);
  const hasNoEffect = isOverrideBlocked(availability, override);
  const hasPassed = isValid && hasOverridePassed(override, now);
  const footer = (
    <>
      <ErrorNotice error={saveMutation.error} />
      <ButtonRow>
        {isSaved && (
          <Button
            variant="danger"
            requiresNetwork
            label={t('common.actions.remove')}
            disabled={saveMutation.isPending}
            onPress={handleRemove}
          />
        )}
        <Button
          requiresNetwork
          label={t('common.actions.save')}
          disabled={hasNoEffect || hasPassed || !isValid}
          isLoading={saveMutation.isPending}
          onPress={handleSave}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t(isTimeOff ? 'availability.timeOff.title' : 'availability.dates.kinds.extraHours')}
      subtitle={t(isTimeOff ? 'availability.lessonsFirst' : 'availability.dates.extraHoursHint')}
      footer={footer}
      hasUnsavedChanges={override !== initialOverride}
      onClose={onClose}
    >
      <Column gap="sm">
        <OverrideFields override={override} onChange={setOverride} />
        {hasPassed && <ErrorMessage message={t('availability.dates.passed')} />}
        {hasNoEffect && <ErrorMessage message={t('availability.dates.extraHoursBlocked')} />}
        {isValid && coversExtraHours(availability, override) && (
          <Notice
            tone="warning"
            icon="alert-circle"
            message={t('availability.dates.overridesExtraHours')}
          />
        )}
        {isValid && (
          <ShortWindowNotice windows={listDateWindows(availability, override.firstDate)} />
        )}
      </Column>
    </Sheet>
  );
}
