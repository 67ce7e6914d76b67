import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReportCategory, ReportTargetKind } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { MAX_REPORT_DESCRIPTION_LENGTH } from '@/constants/limits';
import { useCreateReportMutation } from '@/hooks/safety/useReports';
import { showSnackbar } from '@/store/snackbar';

interface ReportSheetProps {
  targetKind: ReportTargetKind;
  targetId: string;
  onClose: () => void;
}

interface ReportForm {
  category: ReportCategory;
  description: string;
}

const BOOKING_CATEGORIES: ReportCategory[] = ['no_show', 'false_completion', 'conduct', 'other'];
const CONTENT_CATEGORIES: ReportCategory[] = ['conduct', 'inappropriate_content', 'spam', 'other'];

export function ReportSheet({ targetKind, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const reportMutation = useCreateReportMutation();
  const { control, handleSubmit, formState } = useForm<ReportForm>({
    defaultValues: { description: '' },
  });
  const category = useController({
    control,
    name: 'category',
    rules: { required: t('safety.report.categoryRequired') },
  });
  const categories = targetKind === 'booking' ? BOOKING_CATEGORIES : CONTENT_CATEGORIES;

  function validateDescription(description: string, form: ReportForm): string | undefined {
    const isMissing = form.category === 'other' && description.trim() === '';
    return isMissing ? t('safety.report.descriptionRequired') : undefined;
  }

  function sendReport(form: ReportForm): void {
    reportMutation.mutate(
      { targetKind, targetId, ...form },
      {
        onSuccess() {
          onClose();
          showSnackbar(t('safety.report.sent'));
        },
      },
    );
  }

  const footer = (
    <>
      <ErrorNotice error={reportMutation.error} />
      <Button
        label={t('safety.report.send')}
        requiresNetwork
        isLoading={reportMutation.isPending}
        onPress={handleSubmit(sendReport)}
      />
    </>
  );

  return (
    <Sheet
      title={t(`safety.report.titles.${targetKind}`)}
      subtitle={t('safety.report.subtitle')}
      footer={footer}
      hasUnsavedChanges={formState.dirtyFields.description}
      onClose={onClose}
    >
      <Column gap="lg">
        <Column role="radiogroup">
          {categories.map((option) => (
            <RadioRow
              key={option}
              title={t(`safety.categories.${option}`)}
              isSelected={option === category.field.value}
              onSelect={() => category.field.onChange(option)}
            />
          ))}
          <FieldError message={category.fieldState.error?.message} />
        </Column>
        <FormTextField
          control={control}
          name="description"
          rules={{ validate: validateDescription }}
          label={t('safety.report.description')}
          multiline
          characterLimit={MAX_REPORT_DESCRIPTION_LENGTH}
        />
      </Column>
    </Sheet>
  );
}
