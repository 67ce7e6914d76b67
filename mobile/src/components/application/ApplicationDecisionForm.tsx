import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApplicationReviewDetail } from '@/api/generated';
import { DecisionFooter } from '@/components/admin/DecisionFooter';
import { ReasonField } from '@/components/admin/ReasonField';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/theme';
import {
  type ApplicationDecision,
  useApplicationDecisionMutation,
} from '@/hooks/admin/useApplicationReview';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

interface ApplicationDecisionFormProps extends PropsWithChildren {
  application: ApplicationReviewDetail;
}

/** Shows the application in `children` above the reason field and the two decisions. */
export function ApplicationDecisionForm({
  application,
  children,
}: ApplicationDecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  const decisionMutation = useApplicationDecisionMutation(application.applicant.id);
  // The screen refetches while it is open, so staff may not have read what it shows.
  const [expectedRevision, setExpectedRevision] = useState(application.revision);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const pendingAction = decisionMutation.isPending ? decisionMutation.variables.action : null;
  const name = getDisplayName(application.applicant);

  function sendDecision(decision: ApplicationDecision): void {
    decisionMutation.mutate(decision, {
      onSuccess() {
        showSnackbar(t(`application.review.${decision.action}Success`, { name }));
        disableGuard();
        navigation.goBack();
      },
    });
  }

  function confirmDecision(decision: ApplicationDecision): void {
    const { action } = decision;
    requestConfirmation({
      title: t(`application.review.${action}Title`, { name }),
      message: t(`application.review.${action}Message`),
      confirmLabel: t(`application.review.${action}`),
      isDestructive: action === 'reject',
      onConfirm: () => sendDecision(decision),
    });
  }

  return (
    <>
      <ScrollContent>
        {children}
        <View style={styles.reason}>
          <ReasonField control={control} name="reason" audience="applicant" />
        </View>
      </ScrollContent>
      {application.revision === expectedRevision ? (
        <DecisionFooter
          approveLabel={t('application.review.approve')}
          rejectLabel={t('application.review.reject')}
          pendingAction={pendingAction}
          isApprovalDisabled={application.isSuspended}
          onApprove={() => confirmDecision({ action: 'approve', body: { expectedRevision } })}
          onReject={handleSubmit(({ reason }) =>
            confirmDecision({ action: 'reject', body: { expectedRevision, reason } }),
          )}
        />
      ) : (
        <Footer>
          <Notice tone="warning" icon="create-outline" message={t('errors.application_changed')} />
          <Button
            variant="secondary"
            label={t('application.review.acknowledgeChange')}
            onPress={() => setExpectedRevision(application.revision)}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACING.gutter },
});
