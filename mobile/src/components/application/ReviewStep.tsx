import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { TeacherProfileInput } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSubmitApplicationMutation } from '@/hooks/teaching/useTeacherApplication';
import { useFormatters } from '@/hooks/ui/useFormatters';
import {
  type ApplicationStep,
  type DraftDocument,
  updateApplicationDraft,
} from '@/store/applicationDraft';

import { AboutSummary, LessonsSummary } from './ProfileSummary';
import { StepLayout } from './StepLayout';

interface ReviewStepProps {
  profile: TeacherProfileInput;
  documents: DraftDocument[];
  onSubmitted: () => void;
  onDocumentsExpired: () => void;
}

function EditStepButton({ step }: { step: Exclude<ApplicationStep, 'review'> }): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      variant="link"
      isCompact
      label={t('common.actions.edit')}
      aria-label={t('application.summary.editLabel', { section: t(`application.summary.${step}`) })}
      onPress={() => updateApplicationDraft({ step })}
    />
  );
}

/** Staff compare this name with the ID, and many people sign up with a nickname. */
function ApplicantNameRow(): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <>
      <SectionHeader title={t('application.summary.name')} />
      <ListRow
        leading={<Avatar user={user} size={44} />}
        title={getDisplayName(user)}
        subtitle={t('application.summary.nameHint')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </>
  );
}

export function ReviewStep({
  profile,
  documents,
  onSubmitted,
  onDocumentsExpired,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const submitMutation = useSubmitApplicationMutation();

  function handleError(error: Error): void {
    if (getErrorCode(error) === 'file_unavailable') onDocumentsExpired();
  }

  function submitApplication(): void {
    const body = {
      ...profile,
      documents: documents.map(({ kind, fileKey }) => ({ kind, fileKey })),
    };
    // A success unmounts this step, which would cancel the callbacks of `mutate`.
    submitMutation.mutateAsync(body).then(onSubmitted, handleError);
  }

  const footer = (
    <>
      <ErrorNotice error={submitMutation.error} />
      <Button
        label={t('application.submit')}
        requiresNetwork
        isLoading={submitMutation.isPending}
        onPress={submitApplication}
      />
    </>
  );

  return (
    <StepLayout step="review" footer={footer}>
      <ApplicantNameRow />
      <AboutSummary profile={profile} action={<EditStepButton step="about" />} />
      <LessonsSummary profile={profile} action={<EditStepButton step="lessons" />} />
      <SectionHeader
        title={t('application.summary.documents')}
        action={<EditStepButton step="documents" />}
      />
      {documents.map(({ kind, fileKey, fileName }) => (
        <ListRow
          key={fileKey}
          icon={kind === 'id' ? 'id-card-outline' : 'document-text-outline'}
          title={t(`application.documents.kinds.${kind}`)}
          subtitle={fileName ?? undefined}
        />
      ))}
    </StepLayout>
  );
}
