import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Subject, TeacherListItem } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useNextSlotText } from '@/hooks/search/useNextSlotText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import {
  formatAgeGroups,
  formatLanguages,
  formatSubjects,
  resolveLessonChoice,
} from '@/utils/teachers';

import { HeartButton } from './HeartButton';
import { HourlyPrice } from './HourlyPrice';
import { RatingText } from './RatingText';

interface TeacherRowProps {
  teacher: TeacherListItem;
  /** The searched subject, which the booking request preselects. */
  subject?: Subject;
  hasDivider?: boolean;
  /** Unlike a disabled row, it is not dimmed. */
  ignoresPress?: boolean;
}

const AVATAR_SIZE = 88;
// Above this, the text takes the full width below the avatar, and no line is shortened.
const MAX_ROW_FONT_SCALE = 1.3;
const STACKED_AVATAR_SIZE = 56;
const SKELETON_ROW_COUNT = 6;

function AvailabilityBadge({ teacher }: { teacher: TeacherListItem }): ReactElement | null {
  const { t } = useTranslation();
  const nextSlotText = useNextSlotText(teacher.nextSlotAt);
  if (teacher.isWithinTravelRadius === false) {
    return <Badge tone="warning" label={t('teacher.outOfRange')} />;
  }
  if (nextSlotText === null) return null;
  return <Badge tone={teacher.nextSlotAt ? 'accent' : 'neutral'} label={nextSlotText} />;
}

// Memoised because a list's renderItem creates a new element, which React Compiler cannot cache.
export const TeacherRow = memo(function TeacherRow({
  teacher,
  subject,
  hasDivider = true,
  ignoresPress,
}: TeacherRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, getDisplayName, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const isCurrentUser = useCurrentUser().id === teacher.id;
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  // Every result teaches a searched subject, so the age groups say more.
  const offerText =
    subject && teacher.ageGroups.length > 0
      ? formatAgeGroups(teacher.ageGroups, t)
      : formatSubjects(teacher, t);
  const details = joinDetails(
    teacher.distanceKm !== null && formatDistance(teacher.distanceKm),
    teacher.yearsTeaching > 0 && t('teacher.experience', { count: teacher.yearsTeaching }),
  );

  function openProfile(): void {
    if (ignoresPress) return;
    const choice = resolveLessonChoice(teacher, { subject });
    navigation.navigate('TeacherProfile', {
      teacherId: teacher.id,
      subject: choice.subject,
      startAt: choice.startAt,
    });
  }

  return (
    <View style={hasDivider && styles.divider}>
      <Touchable
        testID="teacher-row"
        onPress={openProfile}
        style={[styles.row, isStacked && styles.stacked]}
      >
        <Avatar
          user={teacher}
          size={isStacked ? STACKED_AVATAR_SIZE : AVATAR_SIZE}
          shape="square"
        />
        <Column isFlexible={!isStacked}>
          <Row gap="xs" style={!isStacked && styles.nameRow}>
            <Text variant="heading" style={styles.name}>
              {getDisplayName(teacher)}
            </Text>
            <Icon name="checkmark-circle" size={16} color="accentText" />
          </Row>
          <RatingText
            ratingAvg={teacher.ratingAvg}
            ratingCount={teacher.ratingCount}
            details={isStacked ? undefined : details}
          />
          <Text variant="caption" color="textSecondary" numberOfLines={isStacked ? undefined : 1}>
            {joinDetails(isStacked && details, offerText, formatLanguages(teacher, t))}
          </Text>
          <Row isWrapping style={styles.offerRow}>
            <AvailabilityBadge teacher={teacher} />
            <HourlyPrice amountSatang={teacher.pricePerHourSatang} />
          </Row>
        </Column>
      </Touchable>
      {!isCurrentUser && <HeartButton teacher={teacher} style={styles.heart} />}
    </View>
  );
});

export function TeacherRowsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, styles.divider]}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={RADIUS.lg} />
          <Column gap="md" isFlexible>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="55%" />
            <SkeletonBlock />
          </Column>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  stacked: { flexDirection: 'column', gap: SPACING.xs },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  // The negative margin aligns the name's letters with the top of the avatar.
  nameRow: { marginTop: -3, paddingEnd: SPACING.xxl },
  name: { flexShrink: 1 },
  offerRow: { justifyContent: 'space-between', columnGap: SPACING.xs, marginTop: 2 },
  heart: { position: 'absolute', top: SPACING.xs, end: -SPACING.sm },
}));
