import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApplicationReviewDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { REASON_MAX_LENGTH } from '@/constants/admin';
import { SPACING } from '@/constants/theme';
import {
  type ApplicationDecision,
  useApplicationDecisionMutation,
} from '@/hooks/useApplicationReview';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

interface DecisionFormProps extends PropsWithChildren {
  application: ApplicationReviewDetail;
}

/** Shows the application in `children` above the reason field and the two decisions. */
export function DecisionForm({ application, children }: DecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  const decisionMutation = useApplicationDecisionMutation(application);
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
          <FormTextField
            control={control}
            name="reason"
            label={t('application.review.reason')}
            placeholder={t('application.review.reasonPlaceholder')}
            multiline
            characterLimit={REASON_MAX_LENGTH}
            rules={{
              validate: (reason) => reason.trim() !== '' || t('application.review.reasonRequired'),
            }}
          />
        </View>
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button
            variant="danger"
            label={t('application.review.reject')}
            requiresNetwork
            disabled={pendingAction === 'approve'}
            isLoading={pendingAction === 'reject'}
            onPress={handleSubmit(({ reason }) => confirmDecision({ action: 'reject', reason }))}
          />
          <Button
            label={t('application.review.approve')}
            requiresNetwork
            disabled={pendingAction === 'reject'}
            isLoading={pendingAction === 'approve'}
            onPress={() => confirmDecision({ action: 'approve' })}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACING.gutter },
});
