import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeachingHistoryEntry } from '@/api/generated';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { MAX_HISTORY_TEXT_LENGTH, MIN_HISTORY_YEAR } from '@/constants/teacherProfile';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { getBangkokWallTime } from '@/utils/dates';
import { parseYear } from '@/utils/teachingHistory';

import type { ItemSheetProps } from './EditableList';
import { EditorActions } from './EditorActions';

type EntryFormValues = Record<keyof TeachingHistoryEntry, string>;

function buildEntryValues(
  entry: TeachingHistoryEntry | undefined,
  formatYear: (year: number) => string,
): EntryFormValues {
  if (!entry) return { title: '', organization: '', startYear: '', endYear: '' };
  const endYear = entry.endYear === null ? '' : formatYear(entry.endYear);
  return { ...entry, startYear: formatYear(entry.startYear), endYear };
}

export function HistoryEntrySheet({
  item,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<TeachingHistoryEntry>): ReactElement {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const currentYear = getBangkokWallTime(useNow()).year();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildEntryValues(item, formatYear),
  });

  function validateYear(input: string, minYear: number): string | undefined {
    const year = parseYear(input, currentYear);
    if (year !== null && year >= minYear) return undefined;
    return t('application.history.invalidYear', {
      min: formatYear(minYear),
      max: formatYear(currentYear),
    });
  }

  function validateEndYear(input: string, values: EntryFormValues): string | undefined {
    if (input.trim() === '') return undefined;
    return validateYear(input, parseYear(values.startYear, currentYear) ?? MIN_HISTORY_YEAR);
  }

  function saveEntry(values: EntryFormValues): void {
    const startYear = parseYear(values.startYear, currentYear);
    if (startYear === null) throw new Error(`startYear=${values.startYear} is invalid`);
    onSave({
      title: values.title.trim(),
      organization: values.organization.trim(),
      startYear,
      endYear: parseYear(values.endYear, currentYear),
    });
  }

  return (
    <Sheet
      title={t('application.history.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<EditorActions isNew={!item} onRemove={onRemove} onDone={handleSubmit(saveEntry)} />}
    >
      <Column gap="sm">
        <FormTextField
          control={control}
          name="title"
          label={t('application.history.role')}
          placeholder={t('application.history.rolePlaceholder')}
          characterLimit={MAX_HISTORY_TEXT_LENGTH}
          rules={{
            validate: (title) => title.trim() !== '' || t('application.history.roleRequired'),
          }}
        />
        <FormTextField
          control={control}
          name="organization"
          label={t('application.history.organization')}
          autoCapitalize="words"
          characterLimit={MAX_HISTORY_TEXT_LENGTH}
        />
        <Row gap="gutter" style={styles.years}>
          <Column isFlexible>
            <FormTextField
              control={control}
              name="startYear"
              label={t('application.history.startYear')}
              inputMode="numeric"
              rules={{ validate: (input) => validateYear(input, MIN_HISTORY_YEAR) }}
            />
          </Column>
          <Column isFlexible>
            <FormTextField
              control={control}
              name="endYear"
              label={t('application.history.endYear')}
              hint={t('application.history.endYearHint')}
              inputMode="numeric"
              rules={{ validate: validateEndYear }}
            />
          </Column>
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { alignItems: 'flex-start' },
});
