import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKind, PaymentMethod, TeacherApplication } from '@/api/generated';
import { AboutFields } from '@/components/teacherForm/AboutFields';
import { OfferFields } from '@/components/teacherForm/OfferFields';
import { type UploadQueue, useUploads } from '@/hooks/media/useUploads';
import {
  addDraftDocument,
  APPLICATION_STEPS,
  removeDraftDocument,
  updateApplicationDraft,
  useApplicationDraftStore,
} from '@/store/applicationDraft';
import { confirmDiscard } from '@/store/confirmation';
import { useLanguage } from '@/store/language';
import { showSnackbar } from '@/store/snackbar';
import { buildEmptyFormValues, buildProfileInput } from '@/utils/teacherForm';

import { DocumentsStep } from './DocumentsStep';
import { FormStep } from './FormStep';
import { ReviewStep } from './ReviewStep';

interface ApplicationWizardProps {
  submittedApplication: TeacherApplication | null;
  offeredMethods: PaymentMethod[];
  onSubmitted: () => void;
  onStopEditing: (submittedApplication: TeacherApplication) => void;
}

function useDocumentUploads(kind: DocumentKind): UploadQueue {
  return useUploads({
    purpose: 'document',
    onUploaded: ({ fileKey, fileName }) => addDraftDocument({ kind, fileKey, fileName }),
  });
}

/** Makes "back" call `onBack`, if given, and asks before leaving would cancel an upload. */
function useBackNavigation(onBack: (() => void) | null, hasUploads: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(onBack !== null || hasUploads, ({ data: { action } }) => {
    const isBackAction = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBackAction && onBack) onBack();
    else if (hasUploads) confirmDiscard(() => navigation.dispatch(action));
    else navigation.dispatch(action);
  });
}

export function ApplicationWizard({
  submittedApplication,
  offeredMethods,
  onSubmitted,
  onStopEditing,
}: ApplicationWizardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { step, values: draftValues, documents } = useApplicationDraftStore();
  const values = draftValues ?? buildEmptyFormValues(language, offeredMethods);
  const [restoredDocuments] = useState(documents);
  const idQueue = useDocumentUploads('id');
  const certificateQueue = useDocumentUploads('certificate');
  const hasUploads = idQueue.uploads.length + certificateQueue.uploads.length > 0;

  // An edit ends on the application's status, which says whether any change is unsent.
  function getBackHandler(): (() => void) | null {
    const previousStep = APPLICATION_STEPS[APPLICATION_STEPS.indexOf(step) - 1];
    if (previousStep) return () => updateApplicationDraft({ step: previousStep });
    if (submittedApplication && !hasUploads) return () => onStopEditing(submittedApplication);
    return null;
  }

  useBackNavigation(getBackHandler(), hasUploads);

  // The server deletes a file that stays unsubmitted for 7 days, and does not say which one.
  function removeExpiredDocuments(): void {
    const submittedKeys = submittedApplication?.documents.map(({ fileKey }) => fileKey) ?? [];
    for (const { fileKey } of restoredDocuments) {
      if (!submittedKeys.includes(fileKey)) removeDraftDocument(fileKey);
    }
    updateApplicationDraft({ step: 'documents' });
    showSnackbar(t('application.documents.expired'));
  }

  switch (step) {
    case 'about':
      return (
        <FormStep key={step} step={step} nextStep="lessons" initialValues={values}>
          <AboutFields />
        </FormStep>
      );
    case 'lessons':
      return (
        <FormStep key={step} step={step} nextStep="documents" initialValues={values}>
          <OfferFields offeredMethods={offeredMethods} />
        </FormStep>
      );
    case 'documents':
      return (
        <DocumentsStep
          documents={documents}
          idQueue={idQueue}
          certificateQueue={certificateQueue}
        />
      );
    case 'review':
      return (
        <ReviewStep
          profile={buildProfileInput(values)}
          documents={documents}
          onSubmitted={onSubmitted}
          onDocumentsExpired={removeExpiredDocuments}
        />
      );
  }
}
