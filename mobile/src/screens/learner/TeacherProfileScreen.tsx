import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { getErrorCode } from '@/api/errors';
import { ReviewRow } from '@/components/review/ReviewRow';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ProfileBar } from '@/components/teacher/ProfileBar';
import { ProfileFooter } from '@/components/teacher/ProfileFooter';
import { ProfileHero, ProfileSkeleton } from '@/components/teacher/ProfileHero';
import { ProfileNotice } from '@/components/teacher/ProfileNotice';
import { ProfileSections } from '@/components/teacher/ProfileSections';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedItems } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTeacherReviewsQuery } from '@/hooks/useReviews';
import { useTeacherQuery } from '@/hooks/useTeachers';
import type { ScreenProps } from '@/navigation/types';

// The scroll offset at which the name below the avatar has left the screen.
const NAME_HIDDEN_OFFSET = 144;

function UnavailableProfile({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen statusBarColor="accentContainer">
      <ProfileBar />
      <ScrollContent>
        <EmptyState
          artwork="magnifier"
          title={t('teacher.profile.unavailableTitle')}
          message={t('teacher.profile.unavailableMessage')}
          action={{ label: t('teacher.profile.goBack'), onPress: onBack }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function TeacherProfileScreen({
  navigation,
  route,
}: ScreenProps<'TeacherProfile'>): ReactElement {
  const { teacherId, subject } = route.params;
  const { t } = useTranslation();
  const isOwnProfile = useCurrentUser().id === teacherId;
  const teacherQuery = useTeacherQuery(teacherId);
  const reviewsQuery = useTeacherReviewsQuery(teacherId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [reportedReviewId, setReportedReviewId] = useState<string | null>(null);

  if (getErrorCode(teacherQuery.error) === 'not_found') {
    return <UnavailableProfile onBack={() => navigation.goBack()} />;
  }
  return (
    <Screen statusBarColor="accentContainer">
      <ProfileBar teacher={teacherQuery.data} hasTitle={isNameHidden} hasActions={!isOwnProfile} />
      <QueryContent query={teacherQuery} skeleton={<ProfileSkeleton />}>
        {(teacher) => (
          <>
            <PagedItems
              query={reviewsQuery}
              header={
                <>
                  <ProfileHero teacher={teacher} />
                  <ProfileNotice teacher={teacher} isOwnProfile={isOwnProfile} />
                  <ProfileSections teacher={teacher} />
                  <SectionHeader title={t('teacher.profile.reviews')} />
                </>
              }
              renderItem={(review) => <ReviewRow review={review} onReport={setReportedReviewId} />}
              emptyState={
                <QueryContent query={reviewsQuery}>
                  {() => <Text color="textSecondary">{t('teacher.profile.noReviews')}</Text>}
                </QueryContent>
              }
              onScroll={({ nativeEvent }) =>
                setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
              }
            />
            {!isOwnProfile && <ProfileFooter teacher={teacher} subject={subject} />}
          </>
        )}
      </QueryContent>
      {reportedReviewId !== null && (
        <Portal>
          <ReportSheet
            targetKind="review"
            targetId={reportedReviewId}
            onClose={() => setReportedReviewId(null)}
          />
        </Portal>
      )}
    </Screen>
  );
}
