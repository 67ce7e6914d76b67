import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentListItem } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getAttendee } from '@/utils/students';

export function StudentRow({
  student,
  now,
}: {
  student: StudentListItem;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLearners, getDisplayName, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const { learner, learnerProfiles, subjects, nextLessonAt } = student;

  return (
    <ListRow
      leading={<Avatar user={getAttendee(student)} size={48} />}
      title={formatLearners(learnerProfiles, now) || getDisplayName(learner)}
      subtitle={joinDetails(
        ...subjects.map((subject) => t(`common.subjects.${subject}`)),
        nextLessonAt
          ? t('students.list.next', { time: formatDateTime(nextLessonAt) })
          : t('students.nothingBooked'),
      )}
      onPress={() => navigation.navigate('Student', { studentId: student.id })}
    />
  );
}
