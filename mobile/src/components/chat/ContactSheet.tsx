import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationDetail } from '@/api/generated';
import { UserSafetySheet } from '@/components/safety/UserSafetySheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { getDisplayName } from '@/utils/text';

interface ContactSheetProps {
  conversation: ConversationDetail;
  onClose: () => void;
}

export function ContactSheet({ conversation, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherUser, isTeacher, isBlockedByMe } = conversation;
  const hasProfile = !isTeacher && otherUser.isActive;
  const [isSafetyShown, setIsSafetyShown] = useState(!hasProfile);

  function openProfile(): void {
    onClose();
    navigation.navigate('TeacherProfile', { teacherId: otherUser.id });
  }

  if (isSafetyShown) {
    return <UserSafetySheet user={otherUser} isBlocked={isBlockedByMe} onClose={onClose} />;
  }

  return (
    <Sheet title={getDisplayName(otherUser)} onClose={onClose}>
      <ListRow icon="person-outline" title={t('chat.header.viewProfile')} onPress={openProfile} />
      <ListRow
        icon="shield-outline"
        title={t('chat.header.reportOrBlock')}
        onPress={() => setIsSafetyShown(true)}
      />
    </Sheet>
  );
}
