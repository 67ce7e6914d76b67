import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { ProfileBar } from './ProfileBar';

export function UnavailableProfile({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen statusBarColor="accentContainer">
      <ProfileBar />
      <ScrollContent>
        <EmptyState
          artwork="magnifier"
          title={t('teacher.profile.unavailableTitle')}
          message={t('teacher.profile.unavailableMessage')}
          action={{ label: t('teacher.profile.goBack'), onPress: onBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
