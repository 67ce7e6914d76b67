import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createPersistOptions } from '@/api/queryClient';
import { useApplicationReviewQuery } from '@/hooks/admin/useApplicationReview';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useTeacherQuery } from '@/hooks/search/useTeachers';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';
import { buildApplication } from '@test/fixtures/applications';
import { buildBooking } from '@test/fixtures/bookings';
import { buildTeacher } from '@test/fixtures/teachers';
import { LEARNER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

/** Loads the query, and returns the responses that would be written to the phone. */
async function listPersistedResponses(useQueryUnderTest, id) {
  const { queryClient } = await renderScreen(function QueryScreen() {
    return <Text>{useQueryUnderTest(id).status}</Text>;
  });
  await screen.findByText('success');

  const { dehydrateOptions } = createPersistOptions(LEARNER.id);
  return dehydrate(queryClient, dehydrateOptions).queries.map((query) => query.state.data);
}

it('holds a visited booking', async () => {
  mockApi.onGet('/bookings/booking-1').reply(200, buildBooking());

  expect(await listPersistedResponses(useBookingQuery, 'booking-1')).toMatchObject([
    { id: 'booking-1' },
  ]);
});

it('holds a visited teacher profile', async () => {
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher());

  expect(await listPersistedResponses(useTeacherQuery, 'teacher-1')).toMatchObject([
    { id: 'teacher-1' },
  ]);
});

it("omits the applicant's own documents", async () => {
  mockApi.onGet('/me/teacher-application').reply(200, { application: buildApplication() });

  expect(await listPersistedResponses(useTeacherApplicationQuery)).toEqual([]);
});

it('omits the documents that staff review', async () => {
  mockApi.onGet('/admin/applications/learner-1').reply(200, buildApplication());

  expect(await listPersistedResponses(useApplicationReviewQuery, 'learner-1')).toEqual([]);
});
