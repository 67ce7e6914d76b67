import { createCompletedBooking } from './bookings';

/** Headless Chromium otherwise always reports `denied`. */
export function grantNotificationPermission(page) {
  return page.evaluate(() => {
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
  });
}

/** Staff refund a ฿600 lesson that `learner` reported. */
export async function createResolvedReport(server, learner) {
  const teacher = await server.createTeacher();
  const booking = await createCompletedBooking(server, { learner, teacher });
  const report = await server.callApi('POST', '/reports', {
    user: learner,
    body: {
      targetKind: 'booking',
      targetId: booking.id,
      category: 'false_completion',
      description: 'We waited for an hour and nobody came.',
    },
  });
  await server.callApi('POST', `/admin/reports/${report.id}/resolve`, {
    user: await server.createAdmin(),
    body: { resolution: 'teacher_cancellation', reason: 'The teacher confirmed it.' },
  });
  return report;
}
