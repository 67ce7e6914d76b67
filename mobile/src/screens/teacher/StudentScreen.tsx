import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { UserSafetySheet } from '@/components/safety/UserSafetySheet';
import { LastNoteSection } from '@/components/student/LastNoteSection';
import { StudentSummary } from '@/components/student/StudentSummary';
import { SuggestionFooter } from '@/components/student/SuggestionFooter';
import { UpcomingLessons } from '@/components/student/UpcomingLessons';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStudentQuery } from '@/hooks/teaching/useStudents';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { getAttendee } from '@/utils/students';

function StudentSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <SkeletonBlock height={48} borderRadius={RADIUS.md} />
      <SkeletonBlock height={140} borderRadius={RADIUS.lg} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

export function StudentScreen({ route }: ScreenProps<'Student'>): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const studentQuery = useStudentQuery(route.params.studentId);
  const refreshProps = usePullToRefresh(studentQuery.refetch);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = studentQuery.data && getDisplayName(getAttendee(studentQuery.data));

  return (
    <Screen>
      <Header
        title={name ?? t('booking.detail.learner')}
        action={
          studentQuery.data && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('booking.menu.open')}
              onPress={() => setIsMenuOpen(true)}
              style={styles.menuButton}
            />
          )
        }
      />
      <QueryContent query={studentQuery} skeleton={<StudentSkeleton />}>
        {(student) => (
          <>
            <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
              <StudentSummary student={student} />
              {student.lastNote && (
                <LastNoteSection note={student.lastNote} studentId={student.id} />
              )}
              <UpcomingLessons lessons={student.upcomingLessons} />
            </ScrollContent>
            {student.isReachable && <SuggestionFooter student={student} />}
            {isMenuOpen && (
              <UserSafetySheet
                user={student.learner}
                isBlocked={student.isBlockedByViewer}
                onClose={() => setIsMenuOpen(false)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginEnd: -SPACING.sm },
});
