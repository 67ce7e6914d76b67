import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeacherApplicationQuery } from '@/hooks/useTeacherApplication';

import { FeatureCard } from './FeatureCard';

/** Invites a learner to apply, and then shows the application's status. */
export function TeachingInvitationCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useTeacherApplicationQuery().data?.status ?? 'notApplied';
  return (
    <FeatureCard
      title={t('account.teach.title')}
      subtitle={t(`account.teach.${status}`)}
      artwork={status === 'pending' ? 'hourglass' : 'saxophone'}
      onPress={() => navigation.navigate('TeacherApplication')}
    />
  );
}
