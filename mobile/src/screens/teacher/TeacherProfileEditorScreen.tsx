import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TeacherFormSkeleton } from '@/components/teacherForm/TeacherFormSkeleton';
import { TeacherProfileForm } from '@/components/teacherForm/TeacherProfileForm';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { useOwnTeacherProfileQuery } from '@/hooks/teaching/useOwnTeacherProfile';
import type { ScreenProps } from '@/navigation/types';

export function TeacherProfileEditorScreen({
  route,
}: ScreenProps<'TeacherProfileEditor'>): ReactElement {
  const { t } = useTranslation();
  const [appliesDraft, setAppliesDraft] = useState(route.params?.appliesDraft ?? false);
  const profileQuery = useOwnTeacherProfileQuery();
  const configQuery = useServerConfigQuery();

  return (
    <Screen>
      <Header title={t('application.editor.title')} />
      <QueryContent query={profileQuery} skeleton={<TeacherFormSkeleton />}>
        {(profile) => (
          <QueryContent query={configQuery} skeleton={<TeacherFormSkeleton />}>
            {({ paymentMethods }) => (
              <TeacherProfileForm
                appliesDraft={appliesDraft}
                onApplyDraft={() => setAppliesDraft(true)}
                profile={profile}
                offeredMethods={paymentMethods}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
