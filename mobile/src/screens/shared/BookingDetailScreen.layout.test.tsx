import { screen } from '@testing-library/react-native';

import { buildBooking, buildIncomingRequest, buildJob, buildSeries } from '@test/fixtures/bookings';
import { MINT } from '@test/fixtures/learnerProfiles';
import { buildSeriesDetail } from '@test/fixtures/series';
import { buildTranslation } from '@test/fixtures/translations';
import { listRequests, mockApi } from '@test/mockApi';
import { renderBookingDetail } from '@test/renderBookingDetail';
import { fillField, pressButton } from '@test/userActions';

describe('the timeline', () => {
  it('is folded before the lesson day', async () => {
    await renderBookingDetail(buildBooking());

    expect(screen.getByRole('button', { name: /Next: On the way/ })).toBeCollapsed();
    expect(screen.queryAllByRole('listitem')).toEqual([]);
  });

  it('is open on the lesson day', async () => {
    await renderBookingDetail(buildJob());

    expect(screen.getAllByRole('listitem')).toHaveLength(7);
  });

  it('says who cancelled while it is folded', async () => {
    const timeline = [
      { status: 'cancelled', actorRole: 'teacher', createdAt: '2027-02-26T02:00:00Z' },
    ];

    await renderBookingDetail(buildBooking({ status: 'cancelled', timeline }));

    expect(screen.getByRole('button', { name: /Cancelled by the teacher/ })).toBeCollapsed();
  });
});

it('names a level that the learners share once', async () => {
  const learnerProfiles = [MINT, { ...MINT, id: 'profile-2', name: 'Tae' }];

  await renderBookingDetail(buildBooking({ learnerProfiles, learnerCount: 2 }));

  expect(screen.getByText('Beginner · English · No photos or video')).toBeOnTheScreen();
});

describe('a request, for the teacher', () => {
  it('says who it is for', async () => {
    await renderBookingDetail(buildIncomingRequest({ learnerProfiles: [MINT] }));

    expect(screen.getByText('Mint, 7')).toBeOnTheScreen();
    expect(screen.getByText('Beginner · English · Booked by Hana')).toBeOnTheScreen();
  });

  it('shows its message translated', async () => {
    const message = { message: 'ไม่เคยเล่น', messageTranslation: buildTranslation('Never played') };

    await renderBookingDetail(buildIncomingRequest(message));

    expect(screen.getByText('Never played')).toBeOnTheScreen();
  });

  it('shows the earning of the whole series', async () => {
    const series = buildSeries({
      lessons: buildSeries().lessons.map((lesson) => ({ ...lesson, status: 'requested' })),
      unconfirmedCount: 12,
      unconfirmedTotalSatang: 720_000,
      unconfirmedEarningSatang: 648_000,
    });

    await renderBookingDetail(buildIncomingRequest({ series }));

    expect(screen.getByText('฿6,480')).toBeOnTheScreen();
    expect(screen.queryByText('฿540')).not.toBeOnTheScreen();
  });

  it('is declined with a reason', async () => {
    mockApi.onPost('/bookings/booking-1/decline').reply(200, buildJob({ status: 'declined' }));
    await renderBookingDetail(buildIncomingRequest());
    await pressButton('Decline');
    await fillField('Reason (optional)', 'On tour');

    await pressButton('Yes, decline');

    expect(listRequests('post', '/bookings/booking-1/decline')[0].body).toEqual({
      reason: 'On tour',
    });
  });
});

it('offers to cancel every lesson of a requested series', async () => {
  const request = { status: 'requested', expiresAt: '2027-02-27T02:00:00Z', series: buildSeries() };
  mockApi.onGet('/bookings/booking-1/series').reply(200, buildSeriesDetail());
  await renderBookingDetail(
    buildBooking({ ...request, allowedActions: ['cancel', 'cancel_series'] }),
  );

  await pressButton('Cancel booking');

  expect(await screen.findByRole('button', { name: 'Cancel 2 lessons' })).toBeEnabled();
});

it('shows the reason of a cancellation', async () => {
  await renderBookingDetail(buildBooking({ status: 'cancelled', closingReason: 'Fever' }));

  expect(screen.getByText('Fever')).toBeOnTheScreen();
});

it('tells the teacher that a cancellation was for their absence', async () => {
  const timeline = [
    { status: 'cancelled', actorRole: 'learner', createdAt: '2027-02-26T02:00:00Z' },
  ];

  await renderBookingDetail(buildJob({ status: 'cancelled', cancelledBy: 'teacher', timeline }));

  expect(screen.getByText(/Hana cancelled because you had not arrived/)).toBeOnTheScreen();
});
