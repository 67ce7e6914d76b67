import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApplicationReviewDetail } from '@/api/generated';
import { DocumentGallery } from '@/components/application/DocumentGallery';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { type NameDecision, useNameDecisionMutation } from '@/hooks/admin/useNameChanges';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

import { DecisionFooter } from './DecisionFooter';
import { NameComparison } from './NameComparison';
import { ReasonField } from './ReasonField';
import { UserRow } from './UserRow';

export function NameDecisionForm({
  application,
}: {
  application: ApplicationReviewDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicant, approvedName } = application;
  const decisionMutation = useNameDecisionMutation(applicant.id);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const expectedName = applicant.name;

  function sendDecision(decision: NameDecision): void {
    decisionMutation.mutate(decision, {
      onSuccess() {
        showSnackbar(t(`admin.log.kinds.${decision.action}_name_change`));
        disableGuard();
        navigation.goBack();
      },
    });
  }

  function confirmDecision(decision: NameDecision): void {
    const { action } = decision;
    requestConfirmation({
      title: t(`application.review.${action}Title`, { name: expectedName }),
      message: t('admin.name.outcome', {
        name: action === 'approve' ? expectedName : approvedName,
      }),
      confirmLabel: t(`application.review.${action}`),
      isDestructive: action === 'reject',
      onConfirm: () => sendDecision(decision),
    });
  }

  return (
    <>
      <ScrollContent gap="md">
        <UserRow user={applicant} subtitle={t('finance.review.viewUser')} />
        <NameComparison
          names={[
            { label: t('finance.review.approvedName'), name: approvedName ?? '' },
            { label: t('admin.name.newName'), name: expectedName },
          ]}
        >
          <Notice tone="neutral" icon="information-circle" message={t('admin.name.guidance')} />
        </NameComparison>
        <Column>
          <DocumentGallery documents={application.documents} />
        </Column>
        <ReasonField control={control} name="reason" audience="payee" />
      </ScrollContent>
      <DecisionFooter
        approveLabel={t('application.review.approve')}
        rejectLabel={t('application.review.reject')}
        pendingAction={decisionMutation.isPending ? decisionMutation.variables.action : null}
        onApprove={() => confirmDecision({ action: 'approve', body: { expectedName } })}
        onReject={handleSubmit(({ reason }) =>
          confirmDecision({ action: 'reject', body: { expectedName, reason } }),
        )}
      />
    </>
  );
}
