import { expect } from '@playwright/test';

import { createAcceptedBooking } from './support/bookings';
import {
  connectCall,
  countReceivedBytes,
  getRemotePort,
  recordPeerConnection,
  reportDisconnection,
  toggleCamera,
} from './support/calls';
import { openThread } from './support/chat';
import { test } from './support/fixtures';
import { findText, pressButton } from './support/pageActions';

// Well above the size of headers and probes, so media must be flowing.
const MIN_AUDIO_BYTES = 1000;
const MIN_VIDEO_BYTES = 10_000;

/** Opens the phones of two users who may call each other, the learner's at their thread. */
async function openBothPhones(server, openApp) {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ language: 'en' });
  await createAcceptedBooking(server, { learner, teacher });
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);
  await recordPeerConnection(learnerPage);
  await recordPeerConnection(teacherPage);
  await openThread(learnerPage, server, learner, teacher);
  return { teacher, learnerPage, teacherPage };
}

test('a video call carries audio and video both ways, then appears in the thread', async ({
  server,
  openApp,
}) => {
  const { learnerPage, teacherPage } = await openBothPhones(server, openApp);
  await connectCall(learnerPage, teacherPage, 'Video call');

  for (const page of [learnerPage, teacherPage]) {
    await expect.poll(() => countReceivedBytes(page, 'audio')).toBeGreaterThan(MIN_AUDIO_BYTES);
    await expect.poll(() => countReceivedBytes(page, 'video')).toBeGreaterThan(MIN_VIDEO_BYTES);
  }

  await pressButton(teacherPage, 'End');

  await expect(findText(learnerPage, 'Video call')).toBeVisible();
});

test('either user can add video to a voice call', async ({ server, openApp }) => {
  const { learnerPage, teacherPage } = await openBothPhones(server, openApp);
  await connectCall(learnerPage, teacherPage, 'Voice call');

  await toggleCamera(learnerPage);
  await toggleCamera(teacherPage);

  await expect
    .poll(() => countReceivedBytes(learnerPage, 'video'))
    .toBeGreaterThan(MIN_VIDEO_BYTES);
  await expect
    .poll(() => countReceivedBytes(teacherPage, 'video'))
    .toBeGreaterThan(MIN_VIDEO_BYTES);
  await expect(teacherPage.getByRole('img', { name: 'Video from Hana' })).toBeVisible();
});

test('an interrupted call continues over a new route', async ({ server, openApp }) => {
  const { learnerPage, teacherPage } = await openBothPhones(server, openApp);
  await connectCall(learnerPage, teacherPage, 'Voice call');
  const initialPort = await getRemotePort(learnerPage);

  await reportDisconnection(learnerPage);

  await expect.poll(() => getRemotePort(learnerPage)).not.toBe(initialPort);
  const byteCount = await countReceivedBytes(learnerPage, 'audio');
  await expect.poll(() => countReceivedBytes(learnerPage, 'audio')).toBeGreaterThan(byteCount);
});
