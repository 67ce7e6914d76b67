import { pressButton } from './pageActions';

/** By default one hour of the teacher's first subject on Monday 1 March at 10:00, paid by QR. */
export async function requestBooking(server, { learner, teacher, ...overrides }) {
  const profile = await server.callApi('GET', `/teachers/${teacher.id}`, { user: learner });
  const body = {
    teacherId: teacher.id,
    subjectId: profile.subjects[0].id,
    startAt: '2027-03-01T10:00:00+07:00',
    durationMin: 60,
    learnerCount: 1,
    language: profile.languages[0],
    mediaAllowed: false,
    address: 'Tower B, floor 12, room 1204',
    addressLabel: 'Home',
    // About 1 km north of the teacher.
    lat: profile.location.lat + 0.008,
    lng: profile.location.lng,
    paymentMethod: 'qr',
    ...overrides,
  };
  const quote = await server.callApi('POST', '/bookings/quote', { user: learner, body });
  return server.callApi('POST', '/bookings', {
    user: learner,
    body: { ...body, expectedTotalSatang: quote.totalSatang },
  });
}

export async function createAcceptedBooking(server, options) {
  const booking = await requestBooking(server, options);
  return server.callApi('POST', `/bookings/${booking.id}/accept`, { user: options.teacher });
}

export async function createPaidBooking(server, options) {
  const { learner } = options;
  const booking = await createAcceptedBooking(server, options);
  await server.callApi('POST', `/bookings/${booking.id}/payments`, { user: learner });
  await server.payLatestQr(learner);
  return server.callApi('GET', `/bookings/${booking.id}`, { user: learner });
}

/** Leaves the server's clock at the end of the lesson. */
export async function finishLesson(server, booking, teacher) {
  await server.setTime(booking.endAt);
  for (const targetStatus of ['travelling', 'arrived', 'teaching', 'completed']) {
    await server.callApi('POST', `/bookings/${booking.id}/advance`, {
      user: teacher,
      body: { targetStatus },
    });
  }
}

export async function createCompletedBooking(server, options) {
  const booking = await createPaidBooking(server, options);
  await finishLesson(server, booking, options.teacher);
  return server.callApi('GET', `/bookings/${booking.id}`, { user: options.learner });
}

export async function chooseBookingMenuItem(page, name) {
  await pressButton(page, 'More options');
  await pressButton(page, name);
}
