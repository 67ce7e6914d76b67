import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { getErrorCode } from '@/api/errors';
import type { TeacherReview } from '@/api/generated';
import { RatingBreakdown } from '@/components/review/RatingBreakdown';
import { ReviewList } from '@/components/review/ReviewList';
import { ProfileBar } from '@/components/teacher/ProfileBar';
import { ProfileFooter } from '@/components/teacher/ProfileFooter';
import { ProfileHero, ProfileSkeleton } from '@/components/teacher/ProfileHero';
import { ProfileNotice } from '@/components/teacher/ProfileNotice';
import { ProfileSections, ProfileSectionsSkeleton } from '@/components/teacher/ProfileSections';
import { ProfileStatistics } from '@/components/teacher/ProfileStatistics';
import { UnavailableProfile } from '@/components/teacher/UnavailableProfile';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useTeacherReviewsQuery } from '@/hooks/feedback/useReviews';
import { useListedTeacher } from '@/hooks/search/useListedTeacher';
import { useTeacherQuery } from '@/hooks/search/useTeachers';
import type { ScreenProps } from '@/navigation/types';

// The scroll offset at which the name below the avatar has left the screen.
const NAME_HIDDEN_OFFSET = 144;

export function TeacherProfileScreen({
  navigation,
  route,
}: ScreenProps<'TeacherProfile'>): ReactElement {
  const { teacherId, ...choice } = route.params;
  const isOwnProfile = useCurrentUser().id === teacherId;
  const profileQuery = useTeacherQuery(teacherId);
  const reviewsQuery = useTeacherReviewsQuery(teacherId);
  // A cached list row supplies the hero, statistics and footer until the profile has loaded.
  const listedTeacher = useListedTeacher(teacherId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const listRef = useRef<FlashListRef<TeacherReview>>(null);
  const reviewsOffsetRef = useRef(0);
  const { data: profile, error, refetch } = profileQuery;
  const isBlocked = profile?.isBlocked ?? false;

  function storeReviewsOffset({ nativeEvent }: LayoutChangeEvent): void {
    reviewsOffsetRef.current = nativeEvent.layout.height;
  }

  function scrollToReviews(): void {
    listRef.current?.scrollToOffset({ offset: reviewsOffsetRef.current, animated: true });
  }

  if (getErrorCode(error) === 'not_found') {
    return <UnavailableProfile onBack={() => navigation.goBack()} />;
  }
  return (
    <Screen statusBarColor="accentContainer">
      <ProfileBar teacher={profile} hasTitle={isNameHidden} hasActions={!isOwnProfile} />
      <QueryContent
        query={{ data: profile ?? listedTeacher, error, refetch }}
        skeleton={<ProfileSkeleton />}
      >
        {(teacher) => (
          <>
            <ReviewList
              listRef={listRef}
              query={reviewsQuery}
              isHeaderLoaded={profile !== undefined}
              header={
                <>
                  <View onLayout={storeReviewsOffset}>
                    <ProfileHero teacher={teacher} />
                    <ProfileStatistics
                      teacher={teacher}
                      lessonCount={profile?.completedLessonCount}
                      onShowReviews={scrollToReviews}
                    />
                    <ProfileNotice
                      teacher={teacher}
                      isBlocked={isBlocked}
                      isOwnProfile={isOwnProfile}
                    />
                    <InlineQueryState query={profileQuery} skeleton={<ProfileSectionsSkeleton />} />
                    {profile && <ProfileSections teacher={profile} choice={choice} />}
                  </View>
                  {profile && <RatingBreakdown teacher={profile} />}
                </>
              }
              onScroll={({ nativeEvent }) =>
                setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
              }
            />
            {!isOwnProfile && (
              <ProfileFooter teacher={teacher} choice={choice} isBlocked={isBlocked} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
