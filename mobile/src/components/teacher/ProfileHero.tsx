import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeacherListItem } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatLanguages } from '@/utils/teachers';

import { ProfileSectionsSkeleton } from './ProfileSections';

const AVATAR_SIZE = 104;

export function ProfileHero({ teacher }: { teacher: TeacherListItem }): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName, joinDetails } = useFormatters();
  const styles = useStyles();
  return (
    <Column style={styles.hero}>
      <View style={styles.banner} />
      <View style={styles.avatarRing}>
        <Avatar user={teacher} size={AVATAR_SIZE} />
      </View>
      <Row gap="xs" style={styles.nameRow}>
        <Text role="heading" variant="title" isCentered style={styles.name}>
          {getDisplayName(teacher)}
        </Text>
        {teacher.isIdChecked && <Icon name="checkmark-circle" color="accentText" />}
      </Row>
      <Text variant="caption" color="textSecondary" isCentered>
        {joinDetails(
          teacher.isIdChecked && t('teacher.profile.idChecked'),
          t('teacher.profile.languages', { languages: formatLanguages(teacher, t) }),
        )}
      </Text>
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Column gap="lg" style={styles.hero}>
        <View style={styles.banner} />
        <View style={styles.avatarRing}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
        </View>
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock width="65%" />
        <SkeletonBlock height={48} borderRadius={RADIUS.md} />
      </Column>
      <ProfileSectionsSkeleton />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { alignItems: 'center' },
  banner: {
    position: 'absolute',
    start: -SPACING.gutter,
    end: -SPACING.gutter,
    height: AVATAR_SIZE / 2,
    backgroundColor: colors.accentContainer,
  },
  avatarRing: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  nameRow: { maxWidth: '100%' },
  name: { flexShrink: 1 },
}));
