import type { BookingListItem, UserSummary } from '@/api/generated';

/** Returns who attends: the named learners, or else the person who booked. */
export function getAttendee({
  learner,
  learnerProfiles,
}: Pick<BookingListItem, 'learner' | 'learnerProfiles'>): Pick<UserSummary, 'name' | 'avatarUrl'> {
  if (learnerProfiles.length === 0) return learner;
  return { name: learnerProfiles.map(({ name }) => name).join(' & '), avatarUrl: null };
}
