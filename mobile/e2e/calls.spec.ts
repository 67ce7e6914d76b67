import { expect } from '@playwright/test';

import { createAcceptedBooking } from './support/bookings';
import {
  connectCall,
  countReceivedBytes,
  listTrackStates,
  recordMedia,
  toggleCamera,
} from './support/calls';
import { openThread } from './support/chat';
import { test } from './support/fixtures';
import { findText, pressButton } from './support/pageActions';

let teacher;
let learnerPage;
let teacherPage;

test.beforeEach(async ({ server, openApp }) => {
  const learner = await server.createUser();
  teacher = await server.createTeacher({ language: 'en' });
  await createAcceptedBooking(server, { learner, teacher });
  learnerPage = await openApp(learner);
  teacherPage = await openApp(teacher);
  await recordMedia(learnerPage);
  await recordMedia(teacherPage);
  await openThread(learnerPage, server, learner, teacher);
});

test('a video call carries audio and video both ways, then appears in the thread', async () => {
  await connectCall(learnerPage, teacherPage, 'Video call');

  for (const page of [learnerPage, teacherPage]) {
    await expect.poll(() => countReceivedBytes(page, 'audio')).toBeGreaterThan(1000);
    await expect.poll(() => countReceivedBytes(page, 'video')).toBeGreaterThan(10_000);
  }

  await pressButton(teacherPage, 'End');

  await expect(findText(learnerPage, 'Video call')).toBeVisible();
});

test('hanging up releases the microphone and the camera of both users', async () => {
  await connectCall(learnerPage, teacherPage, 'Video call');

  await pressButton(learnerPage, 'End');

  await expect.poll(() => listTrackStates(learnerPage)).toEqual(['ended', 'ended']);
  await expect.poll(() => listTrackStates(teacherPage)).toEqual(['ended', 'ended']);
});

test('either user can add video to a voice call', async () => {
  await connectCall(learnerPage, teacherPage, 'Voice call');

  await toggleCamera(learnerPage);
  await toggleCamera(teacherPage);

  await expect.poll(() => countReceivedBytes(learnerPage, 'video')).toBeGreaterThan(10_000);
  await expect.poll(() => countReceivedBytes(teacherPage, 'video')).toBeGreaterThan(10_000);
  await expect(teacherPage.getByRole('img', { name: 'Video from Hana' })).toBeVisible();
});

test('the caller sees a declined call, then its entry in the thread', async () => {
  await pressButton(learnerPage, 'Voice call');

  await pressButton(teacherPage, 'Decline');

  await expect(findText(learnerPage, 'Call declined')).toBeVisible();
  await pressButton(learnerPage, 'Close');
  await expect(findText(learnerPage, /^Declined/)).toBeVisible();
});

test('a phone that starts during the ringing can answer, which silences the other', async ({
  openApp,
}) => {
  await pressButton(learnerPage, 'Voice call');
  await expect(findText(teacherPage, 'Incoming voice call')).toBeVisible();
  const secondPage = await openApp(teacher);

  await pressButton(secondPage, 'Accept');

  await expect(teacherPage.getByRole('dialog')).toBeHidden();
  await expect(secondPage.getByRole('timer')).toBeVisible();
});
