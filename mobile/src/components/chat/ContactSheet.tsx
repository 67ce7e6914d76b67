import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationDetail } from '@/api/generated';
import { UserSafetySheet } from '@/components/safety/UserSafetySheet';
import { ListRow } from '@/components/ui/ListRow';

interface ContactSheetProps {
  conversation: ConversationDetail;
  onClose: () => void;
}

export function ContactSheet({ conversation, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherUser, isTeacher, isBlockedByMe } = conversation;
  const hasProfile = !isTeacher && otherUser.isActive;

  function openProfile(): void {
    onClose();
    navigation.navigate('TeacherProfile', { teacherId: otherUser.id });
  }

  return (
    <UserSafetySheet user={otherUser} isBlocked={isBlockedByMe} onClose={onClose}>
      {hasProfile && (
        <ListRow icon="person-outline" title={t('chat.header.viewProfile')} onPress={openProfile} />
      )}
    </UserSafetySheet>
  );
}
