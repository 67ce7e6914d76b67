import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherDetail } from '@/api/generated';
import { UserSafetySheet } from '@/components/safety/UserSafetySheet';
import { BackButton, MAX_HEADER_FONT_SCALE } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useProfileLink } from '@/hooks/teaching/useProfileLink';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { HeartButton } from './HeartButton';

interface ProfileBarProps {
  teacher?: TeacherDetail;
  hasTitle?: boolean;
  hasActions?: boolean;
}

function ProfileActions({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { shareLink } = useProfileLink(teacher);
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="filled"
        icon="share-outline"
        label={t('teacher.profile.share')}
        onPress={shareLink}
      />
      <HeartButton variant="filled" teacher={teacher} />
      <IconButton
        variant="filled"
        icon="ellipsis-horizontal"
        label={t('teacher.profile.safety')}
        onPress={() => setIsSafetySheetOpen(true)}
      />
      {isSafetySheetOpen && (
        <UserSafetySheet
          user={teacher}
          isBlocked={teacher.isBlocked}
          onClose={() => setIsSafetySheetOpen(false)}
        />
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
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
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
