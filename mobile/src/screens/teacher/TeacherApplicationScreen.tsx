import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherApplication } from '@/api/generated';
import { ApplicationApproved } from '@/components/application/ApplicationApproved';
import { ApplicationStatus } from '@/components/application/ApplicationStatus';
import { ApplicationWizard } from '@/components/application/ApplicationWizard';
import { StepPosition } from '@/components/application/StepLayout';
import { TeacherFormSkeleton } from '@/components/teacherForm/TeacherFormSkeleton';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';
import {
  clearApplicationDraft,
  clearUneditedDraft,
  prefillApplicationDraft,
} from '@/store/applicationDraft';

export function TeacherApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const applicationQuery = useTeacherApplicationQuery();
  const configQuery = useServerConfigQuery();
  const [isEditing, setIsEditing] = useState(false);
  const application = applicationQuery.data;
  const isWizardOpen = application === null || (isEditing && application?.status !== 'approved');

  function startEditing(submittedApplication: TeacherApplication): void {
    prefillApplicationDraft(submittedApplication);
    setIsEditing(true);
  }

  function stopEditing(submittedApplication: TeacherApplication): void {
    setIsEditing(false);
    clearUneditedDraft(submittedApplication);
  }

  function handleSubmitted(): void {
    setIsEditing(false);
    clearApplicationDraft();
  }

  function renderContent(submittedApplication: TeacherApplication | null): ReactElement {
    if (submittedApplication?.status === 'approved') {
      return <ApplicationApproved application={submittedApplication} />;
    }
    if (submittedApplication && !isEditing) {
      return (
        <ApplicationStatus
          application={submittedApplication}
          onEdit={() => startEditing(submittedApplication)}
        />
      );
    }
    return (
      <QueryContent query={configQuery} skeleton={<TeacherFormSkeleton />}>
        {({ paymentMethods }) => (
          <ApplicationWizard
            submittedApplication={submittedApplication}
            offeredMethods={paymentMethods}
            onSubmitted={handleSubmitted}
            onStopEditing={stopEditing}
          />
        )}
      </QueryContent>
    );
  }

  return (
    <Screen>
      <Header title={t('application.title')} trailing={isWizardOpen && <StepPosition />} />
      <QueryContent query={applicationQuery} skeleton={<TeacherFormSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
