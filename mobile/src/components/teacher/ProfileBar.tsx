import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Portal } from 'react-native-paper';

import { showError } from '@/api/errors';
import type { TeacherDetail } from '@/api/generated';
import { UserSafetySheet } from '@/components/safety/UserSafetySheet';
import { BackButton } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';

import { HeartButton } from './HeartButton';

interface ProfileBarProps {
  teacher?: TeacherDetail;
  hasTitle?: boolean;
  hasActions?: boolean;
}

function ProfileActions({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);

  function shareProfile(): void {
    const introduction = t('teacher.profile.shareMessage', { name: getDisplayName(teacher) });
    // Android ignores the `url` option, so the link is part of the message.
    Share.share({ message: `${introduction}\njangwa://teacher/${teacher.id}` }).catch(showError);
  }

  return (
    <>
      <IconButton
        variant="filled"
        icon="share-outline"
        label={t('teacher.profile.share')}
        onPress={shareProfile}
      />
      <HeartButton variant="filled" teacher={teacher} />
      <IconButton
        variant="filled"
        icon="ellipsis-horizontal"
        label={t('teacher.profile.safety')}
        onPress={() => setIsSafetySheetOpen(true)}
      />
      {isSafetySheetOpen && (
        <Portal>
          <UserSafetySheet
            user={teacher}
            isBlocked={teacher.isBlocked}
            onClose={() => setIsSafetySheetOpen(false)}
          />
        </Portal>
      )}
    </>
  );
}

/** The upper part of the banner, which stays on screen while the profile scrolls. */
export function ProfileBar({ teacher, hasTitle, hasActions }: ProfileBarProps): ReactElement {
  const { getDisplayName } = useFormatters();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.bar}>
      <BackButton variant="filled" />
      <Column isFlexible>
        {teacher && hasTitle && (
          <Text variant="heading" numberOfLines={1}>
            {getDisplayName(teacher)}
          </Text>
        )}
      </Column>
      {teacher && hasActions && <ProfileActions teacher={teacher} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    backgroundColor: colors.accentContainer,
  },
}));
