import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherApplication } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useStartTeachingMutation } from '@/hooks/teaching/useTeacherApplication';
import { useUnsentValues } from '@/store/applicationDraft';

import { UnsentChangesCard } from './UnsentChangesCard';

const NEXT_STEPS = [
  { name: 'hours', artwork: 'calendar' },
  { name: 'profile', artwork: 'camera' },
  { name: 'requests', artwork: 'bell' },
] as const;

export function ApplicationApproved({
  application,
}: {
  application: TeacherApplication;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTeachingMutation = useStartTeachingMutation();
  const unsentValues = useUnsentValues(application);

  function startTeaching(): void {
    startTeachingMutation.mutate(undefined, {
      onSuccess: () => navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true }),
    });
  }

  return (
    <>
      <ScrollContent>
        <EmptyState
          artwork="celebration"
          title={t('application.status.approved.title')}
          message={t('application.status.approved.message')}
        />
        {unsentValues && (
          <UnsentChangesCard
            target="profile"
            onReview={() => navigation.navigate('TeacherProfileEditor', { appliesDraft: true })}
          />
        )}
        <SectionHeader title={t('application.nextSteps.title')} />
        {NEXT_STEPS.map(({ name, artwork }) => (
          <ListRow
            key={name}
            leading={<Artwork name={artwork} size={28} />}
            title={t(`application.nextSteps.${name}`)}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          label={t('application.status.approved.action')}
          requiresNetwork
          isLoading={startTeachingMutation.isPending}
          onPress={startTeaching}
        />
      </Footer>
    </>
  );
}
