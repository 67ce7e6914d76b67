import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeacherListItem } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface ProfileNoticeProps {
  teacher: TeacherListItem;
  isBlocked: boolean;
  isOwnProfile: boolean;
}

/** Says why the viewer cannot simply book this teacher, if there is a reason. */
export function ProfileNotice({
  teacher,
  isBlocked,
  isOwnProfile,
}: ProfileNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, getFirstName } = useFormatters();
  const name = getFirstName(teacher);

  function chooseNotice(): ComponentProps<typeof Notice> | null {
    if (isOwnProfile) {
      return { tone: 'accent', icon: 'eye-outline', message: t('teacher.profile.previewNotice') };
    }
    if (isBlocked) {
      return { tone: 'error', icon: 'ban', message: t('teacher.profile.blockedNotice', { name }) };
    }
    if (teacher.isWithinTravelRadius === false) {
      const distance = formatDistance(teacher.radiusKm);
      const message = t('teacher.profile.outOfRangeNotice', { name, distance });
      return { tone: 'warning', icon: 'navigate-outline', message };
    }
    return null;
  }

  const notice = chooseNotice();
  if (!notice) return null;
  return (
    <View style={styles.notice}>
      <Notice {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.lg },
});
