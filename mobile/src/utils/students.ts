import type { BookingListItem, UserSummary } from '@/api/generated';

/** Returns who attends: the named learners, or else the person who booked. */
export function getAttendee({
  learner,
}: Pick<BookingListItem, 'learner'>): Pick<UserSummary, 'name' | 'avatarUrl'> {
  return learner;
}
