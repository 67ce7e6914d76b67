import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { ReportResolution, ResolutionOption, StaffReportDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useResolveReportMutation } from '@/hooks/admin/useAdminMutations';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

import { ReasonField } from './ReasonField';
import { ReportDetails } from './ReportDetails';
import { SuspendUserRow } from './SuspendUserRow';
import { WorkSamplePicker } from './WorkSamplePicker';

interface ResolutionFormValues {
  resolution: ReportResolution;
  workSampleId?: string;
  reason: string;
}

export function ResolutionForm({ report }: { report: StaffReportDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBaht, getDisplayName } = useFormatters();
  const resolveMutation = useResolveReportMutation(report.id);
  const { control, handleSubmit, formState } = useForm<ResolutionFormValues>({
    defaultValues: { reason: '' },
  });
  // The options and their amounts can change while the form is open.
  const findOption = (resolution: ReportResolution): ResolutionOption | undefined =>
    report.resolutionOptions.find((option) => option.resolution === resolution);
  const selection = useController({
    control,
    name: 'resolution',
    rules: {
      validate: (value) => findOption(value) !== undefined || t('admin.report.decisionRequired'),
    },
  });
  const samples =
    selection.field.value === 'remove_work_sample' ? report.profile?.workSamples : undefined;
  const sampleSelection = useController({
    control,
    name: 'workSampleId',
    rules: { validate: (id) => !samples || id !== undefined || t('admin.report.sampleRequired') },
  });
  const selectionError =
    selection.fieldState.error ?? (samples && sampleSelection.fieldState.error);
  const isReasonInternal = report.booking !== null || selection.field.value === 'dismiss';
  const { disableGuard } = useDiscardGuard(formState.dirtyFields.reason === true);

  function describeOption({ resolution, settlement }: ResolutionOption): string | undefined {
    if (resolution === 'dismiss') return t('admin.report.dismissal');
    if (resolution === 'suspend_user') return t('admin.report.suspension');
    if (!settlement) return undefined;

    const fee = formatBaht(settlement.feeSatang);
    const summary = t('admin.settlement.summary', {
      refund: formatBaht(settlement.refundSatang),
      earning: formatBaht(settlement.earningSatang),
      fee,
    });
    if (settlement.cashCollectedSatang === 0) return summary;

    const cash = formatBaht(settlement.cashCollectedSatang);
    return [summary, t('admin.settlement.cashSummary', { cash, fee })].join('\n');
  }

  function handleResolved(): void {
    showSnackbar(t('admin.report.success'));
    disableGuard();
    navigation.goBack();
  }

  function confirmResolution(decision: ResolutionFormValues): void {
    const { resolution } = decision;
    const option = findOption(resolution);
    if (!option) throw new Error(`resolution=${resolution} is not an option of the report`);
    requestConfirmation({
      title:
        resolution === 'suspend_user'
          ? t('admin.suspend.title', { name: getDisplayName(report.reportedUser) })
          : t(`admin.report.resolutions.${resolution}`),
      message: describeOption(option) ?? t('admin.report.removal'),
      confirmLabel: t('admin.report.confirm'),
      isDestructive: report.booking === null && resolution !== 'dismiss',
      // The error is a snackbar, because this form unmounts if a colleague has decided first.
      onConfirm: () =>
        resolveMutation.mutate(decision, { onSuccess: handleResolved, onError: showError }),
    });
  }

  return (
    <>
      <ScrollContent>
        <ReportDetails report={report} />
        <SectionHeader title={t('admin.report.decision')} />
        {report.booking?.settlement && (
          <Notice
            tone="warning"
            icon="swap-horizontal"
            message={t('admin.report.alreadySettled')}
          />
        )}
        <Column gap="gutter">
          <Column role="radiogroup" aria-label={t('admin.report.decision')}>
            {report.resolutionOptions.map((option) => (
              <RadioRow
                key={option.resolution}
                title={t(`admin.report.resolutions.${option.resolution}`)}
                subtitle={describeOption(option)}
                isSelected={option.resolution === selection.field.value}
                onSelect={() => selection.field.onChange(option.resolution)}
              />
            ))}
          </Column>
          {samples && (
            <WorkSamplePicker
              samples={samples}
              selectedId={sampleSelection.field.value}
              onSelect={sampleSelection.field.onChange}
            />
          )}
          <ReasonField
            control={control}
            name="reason"
            audience={isReasonInternal ? 'staff' : 'owner'}
          />
        </Column>
        {report.booking && <SuspendUserRow userId={report.reportedUser.id} />}
      </ScrollContent>
      <Footer>
        <FieldError message={selectionError?.message} />
        <Button
          label={t('admin.report.submit')}
          requiresNetwork
          isLoading={resolveMutation.isPending}
          onPress={handleSubmit(confirmResolution)}
        />
      </Footer>
    </>
  );
}
