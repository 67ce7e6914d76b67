import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';

/** Invites a learner to apply, and then shows the application's status. */
export function TeachingInvitationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useTeacherApplicationQuery().data?.status;
  const stage = status === undefined || status === 'withdrawn' ? 'notApplied' : status;
  return (
    <ListRow
      icon="musical-notes-outline"
      title={t('account.teach.title')}
      subtitle={t(`account.teach.${stage}`)}
      onPress={() => navigation.navigate('TeacherApplication')}
    />
  );
}
