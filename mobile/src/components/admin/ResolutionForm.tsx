import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { ResolutionOption, StaffReportDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useResolveReportMutation } from '@/hooks/useAdminMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

import { ReasonField } from './ReasonField';
import { ReportDetails } from './ReportDetails';

interface ResolutionFormValues {
  option: ResolutionOption;
  reason: string;
}

export function ResolutionForm({ report }: { report: StaffReportDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBaht } = useFormatters();
  const resolveMutation = useResolveReportMutation(report.id);
  const { control, handleSubmit, formState } = useForm<ResolutionFormValues>({
    defaultValues: { reason: '' },
  });
  const selection = useController({
    control,
    name: 'option',
    rules: { required: t('admin.report.decisionRequired') },
  });
  const { disableGuard } = useDiscardGuard(formState.dirtyFields.reason === true);

  function describeOption({ resolution, settlement }: ResolutionOption): string {
    if (resolution === 'hide_review') return t('admin.hideReview.message');
    if (!settlement) return t('admin.report.dismissal');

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

  function confirmResolution({ option, reason }: ResolutionFormValues): void {
    const { resolution } = option;
    requestConfirmation({
      title: t(`admin.report.resolutions.${resolution}`),
      message: describeOption(option),
      confirmLabel: t('admin.report.confirm'),
      // The error is a snackbar, because this form unmounts if a colleague has decided first.
      onConfirm: () =>
        resolveMutation.mutate(
          { resolution, reason },
          { onSuccess: handleResolved, onError: showError },
        ),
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
                isSelected={option.resolution === selection.field.value?.resolution}
                onSelect={() => selection.field.onChange(option)}
              />
            ))}
          </Column>
          <ReasonField control={control} name="reason" audience="staff" />
        </Column>
      </ScrollContent>
      <Footer>
        <FieldError message={selection.fieldState.error?.message} />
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
