import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LearnerProfileItem } from '@/api/generated';
import { LearnerProfileList } from '@/components/learners/LearnerProfileList';
import { LearnerProfileSheet } from '@/components/learners/LearnerProfileSheet';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useLearnerProfilesQuery } from '@/hooks/learners/useLearnerProfiles';

export function LearnerProfilesScreen(): ReactElement {
  const { t } = useTranslation();
  const profilesQuery = useLearnerProfilesQuery();
  const [sheet, setSheet] = useState<{ profile?: LearnerProfileItem } | null>(null);
  return (
    <Screen>
      <Header title={t('learners.title')} />
      <QueryContent query={profilesQuery}>
        {(profiles) => (
          <LearnerProfileList
            profiles={profiles}
            onAdd={() => setSheet({})}
            onEdit={(profile) => setSheet({ profile })}
          />
        )}
      </QueryContent>
      {sheet && <LearnerProfileSheet profile={sheet.profile} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
