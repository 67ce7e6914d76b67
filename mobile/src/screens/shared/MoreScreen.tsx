import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/account/LanguageRow';
import { ModeSwitchCard } from '@/components/account/ModeSwitchCard';
import { ProfileRow } from '@/components/account/ProfileRow';
import { SignOutRow } from '@/components/account/SignOutRow';
import { TeachingInvitationRow } from '@/components/account/TeachingInvitationRow';
import { WalletRow } from '@/components/account/WalletRow';
import { TabHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useAppMode } from '@/hooks/account/useAppMode';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const mode = useAppMode();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScrollContent>
        <ProfileRow />
        {role !== 'learner' && <ModeSwitchCard />}
        {mode !== 'staff' && <WalletRow />}
        {mode === 'learning' && (
          <>
            <ListRow
              icon="happy-outline"
              title={t('learners.title')}
              onPress={() => navigation.navigate('LearnerProfiles')}
            />
            <ListRow
              icon="book-outline"
              title={t('notes.list.title')}
              onPress={() => navigation.navigate('LessonNotes')}
            />
            <ListRow
              icon="location-outline"
              title={t('addresses.title')}
              onPress={() => navigation.navigate('SavedAddresses')}
            />
          </>
        )}
        {mode === 'teaching' && (
          <>
            <ListRow
              icon="people-outline"
              title={t('students.list.title')}
              onPress={() => navigation.navigate('Students')}
            />
            <ListRow
              icon="musical-notes-outline"
              title={t('application.editor.title')}
              onPress={() => navigation.navigate('TeacherProfileEditor')}
            />
            <ListRow
              icon="qr-code-outline"
              title={t('teacher.invitation.title')}
              onPress={() => navigation.navigate('Invitation')}
            />
          </>
        )}
        {role === 'learner' && <TeachingInvitationRow />}
        <SectionHeader title={t('account.settingsTitle')} />
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="help-circle-outline"
          title={t('account.help.link')}
          onPress={() => navigation.navigate('Help')}
        />
        <SignOutRow />
      </ScrollContent>
    </Screen>
  );
}
