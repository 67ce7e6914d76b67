import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import {
  MAX_BIO_LENGTH,
  MAX_HISTORY_ENTRIES,
  MAX_YEARS_TEACHING,
} from '@/constants/teacherProfile';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { toggleItem } from '@/utils/arrays';
import { parseYearsTeaching, type TeacherFormValues } from '@/utils/teacherForm';

import { EditableList } from './EditableList';
import { HistoryEntrySheet } from './HistoryEntrySheet';

function LanguagesField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TeacherFormValues, 'languages'>({
    name: 'languages',
    rules: { required: t('application.languages.required') },
  });

  return (
    <>
      <SectionHeader title={t('application.languages.title')} />
      <Row gap="sm" isWrapping>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={NATIVE_LANGUAGE_NAMES[language]}
            isSelected={field.value.includes(language)}
            onPress={() => field.onChange(toggleItem(field.value, language))}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function HistoryField(): ReactElement {
  const { t } = useTranslation();
  const { describeHistoryEntry } = useFormatters();
  const { field } = useController<TeacherFormValues, 'teachingHistory'>({
    name: 'teachingHistory',
  });

  return (
    <>
      <SectionHeader title={t('application.history.optionalTitle')} />
      <EditableList
        items={field.value}
        maxCount={MAX_HISTORY_ENTRIES}
        addLabel={t('application.history.add')}
        getRowProps={(entry) => ({
          icon: 'school-outline',
          title: entry.title,
          subtitle: describeHistoryEntry(entry),
        })}
        ItemSheet={HistoryEntrySheet}
        onChange={field.onChange}
      />
    </>
  );
}

/** Needs a `FormProvider` of `TeacherFormValues`. */
export function AboutFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TeacherFormValues>();
  const invalidYearsMessage = t('application.years.invalid', { max: MAX_YEARS_TEACHING });

  return (
    <>
      <Column gap="sm" style={styles.textFields}>
        <FormTextField
          control={control}
          name="bio"
          label={t('application.bio.label')}
          placeholder={t('application.bio.placeholder')}
          multiline
          characterLimit={MAX_BIO_LENGTH}
          rules={{ validate: (bio) => bio.trim() !== '' || t('application.bio.required') }}
        />
        <FormTextField
          control={control}
          name="yearsTeaching"
          label={t('application.years.label')}
          placeholder={t('application.years.placeholder')}
          inputMode="numeric"
          rules={{ validate: (input) => parseYearsTeaching(input) !== null || invalidYearsMessage }}
        />
      </Column>
      <LanguagesField />
      <HistoryField />
    </>
  );
}

const styles = StyleSheet.create({
  textFields: { marginTop: SPACING.gutter },
});
