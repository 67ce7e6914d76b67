import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorMessage, Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import type { UploadQueue } from '@/hooks/media/useUploads';
import { type DraftDocument, updateApplicationDraft } from '@/store/applicationDraft';

import { DocumentSection } from './DocumentSection';
import { StepLayout } from './StepLayout';

interface DocumentsStepProps {
  documents: DraftDocument[];
  idQueue: UploadQueue;
  certificateQueue: UploadQueue;
}

export function DocumentsStep({
  documents,
  idQueue,
  certificateQueue,
}: DocumentsStepProps): ReactElement {
  const { t } = useTranslation();
  const [reportedError, setReportedError] = useState<string>();
  const idDocuments = documents.filter((document) => document.kind === 'id');
  const certificates = documents.filter((document) => document.kind !== 'id');

  function findError(): string | undefined {
    const uploads = [...idQueue.uploads, ...certificateQueue.uploads];
    if (uploads.some((upload) => upload.error !== null)) {
      return t('application.documents.hasFailed');
    }
    if (uploads.length > 0) return t('application.documents.isUploading');
    return idDocuments.length === 0 ? t('application.documents.idRequired') : undefined;
  }

  const error = findError();
  const visibleError = error === reportedError ? error : undefined;

  function handleContinue(): void {
    if (error) setReportedError(error);
    else updateApplicationDraft({ step: 'review' });
  }

  const footer = (
    <>
      <ErrorMessage message={visibleError} />
      <Button label={t('common.actions.continue')} onPress={handleContinue} />
    </>
  );

  return (
    <StepLayout step="documents" footer={footer}>
      <SectionHeader title={t('application.documents.kinds.id')} />
      <Column gap="sm">
        <Notice
          tone="accent"
          icon="eye-off-outline"
          message={t('application.documents.coverHint')}
        />
        <DocumentSection kind="id" documents={idDocuments} queue={idQueue} />
      </Column>
      <SectionHeader title={t('application.documents.certificates')} />
      <DocumentSection kind="certificate" documents={certificates} queue={certificateQueue} />
    </StepLayout>
  );
}
