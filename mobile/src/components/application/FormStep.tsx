import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorNotice } from '@/components/teacherForm/FormErrorNotice';
import { Button } from '@/components/ui/Button';
import { type ApplicationStep, updateApplicationDraft } from '@/store/applicationDraft';
import type { TeacherFormValues } from '@/utils/teacherForm';

import { StepLayout } from './StepLayout';

interface FormStepProps extends PropsWithChildren {
  step: ApplicationStep;
  nextStep: ApplicationStep;
  initialValues: TeacherFormValues;
}

/** Saves every change to the draft, and continues once the fields in `children` are valid. */
export function FormStep({ step, nextStep, initialValues, children }: FormStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues });
  const { subscribe, handleSubmit } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateApplicationDraft({ values: { ...values } }),
      }),
    [subscribe],
  );

  const footer = (
    <>
      <FormErrorNotice />
      <Button
        label={t('common.actions.continue')}
        onPress={handleSubmit((values) => updateApplicationDraft({ values, step: nextStep }))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <StepLayout step={step} footer={footer}>
        {children}
      </StepLayout>
    </FormProvider>
  );
}
