import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { LessonChoice } from '@/navigation/types';
import { useIsOffline } from '@/store/connectivity';
import { resolveLessonChoice } from '@/utils/teachers';

import { Timetable } from './Timetable';

interface TimetableSectionProps {
  teacher: TeacherDetail;
  choice: LessonChoice;
}

export function TimetableSection({ teacher, choice }: TimetableSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnProfile = useCurrentUser().id === teacher.id;
  const isOffline = useIsOffline();
  const canRequest = !isOwnProfile && !teacher.isBlocked && !isOffline;
  const { subject, startAt: selectedStartAt } = resolveLessonChoice(teacher, choice);

  function openRequest(startAt?: string): void {
    navigation.navigate('BookingRequest', { teacherId: teacher.id, subject, startAt });
  }

  return (
    <>
      <SectionHeader
        title={t('teacher.profile.timetable')}
        action={
          canRequest && (
            <Button
              variant="link"
              isCompact
              label={t('teacher.profile.allTimes')}
              onPress={() => openRequest()}
            />
          )
        }
      />
      {teacher.timetable.length > 0 ? (
        <Timetable
          cells={teacher.timetable}
          selectedStartAt={selectedStartAt}
          onSelect={canRequest ? openRequest : undefined}
        />
      ) : (
        <Text color="textSecondary">{t('teacher.profile.emptyTimetable')}</Text>
      )}
    </>
  );
}
