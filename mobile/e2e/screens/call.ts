import { expect } from '@playwright/test';

import { connectCall, denyCapture, toggleCamera } from '../support/calls';
import { openThread } from '../support/chat';
import { findText, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

const CALL_DURATION_MS = 134_000;

/** Returns the teacher. */
async function openTeacherThread(page, { server, user }) {
  const teacher = await server.getSeededUser('teacher@example.com');
  await openThread(page, server, user, teacher);
  return teacher;
}

/** Returns the teacher's page. The duration is frozen, so that consecutive frames are identical. */
async function connectToTeacher(page, context, buttonName) {
  const teacherPage = await context.openApp(await openTeacherThread(page, context));
  await connectCall(page, teacherPage, buttonName);
  await page.clock.setFixedTime(context.server.getTime() + CALL_DURATION_MS);
  await expect(page.getByRole('timer')).toHaveText(/^2:/);
  return teacherPage;
}

async function callWithoutPermission(page, context, trackKind) {
  await denyCapture(page, trackKind);
  await openTeacherThread(page, context);
  await pressButton(page, 'Video call');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
}

export const screenCases: ScreenCase[] = [
  {
    name: 'incoming',
    account: 'learner',
    async open(page, { server, user, openApp }) {
      const teacher = await server.getSeededUser('teacher@example.com');
      const teacherPage = await openApp(teacher);
      await openThread(teacherPage, server, teacher, user);
      await pressButton(teacherPage, 'Video call');
      await expect(findText(page, 'Incoming video call')).toBeVisible();
    },
  },
  {
    name: 'calling',
    account: 'learner',
    async open(page, context) {
      await openTeacherThread(page, context);
      await pressButton(page, 'Video call');
      await expect(page.getByRole('img', { name: 'Your camera' })).toBeVisible();
    },
  },
  {
    name: 'voice',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      await connectToTeacher(page, context, 'Voice call');
      await pressButton(page, 'Mute');
    },
  },
  {
    name: 'video',
    account: 'learner',
    open: (page, context) => connectToTeacher(page, context, 'Video call'),
  },
  {
    name: 'video-remote-off',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      const teacherPage = await connectToTeacher(page, context, 'Video call');
      await pressButton(teacherPage, 'Mute');
      await toggleCamera(teacherPage);
      await expect(findText(page, /camera is off/)).toBeVisible();
    },
  },
  {
    name: 'declined',
    account: 'learner',
    async open(page, context) {
      const teacherPage = await context.openApp(await openTeacherThread(page, context));
      await pressButton(page, 'Voice call');
      await pressButton(teacherPage.getByRole('dialog'), 'Decline');
      await expect(findText(page, 'Call declined')).toBeVisible();
    },
  },
  {
    name: 'failed',
    account: 'learner',
    async open(page, context) {
      await openTeacherThread(page, context);
      await page.route('**/ice-servers', (route) => route.fulfill({ status: 500 }));
      await pressButton(page, 'Voice call');
      await expect(findText(page, 'We could not connect the call')).toBeVisible();
    },
  },
  {
    name: 'microphone-denied',
    account: 'learner',
    open: (page, context) => callWithoutPermission(page, context, 'audio'),
  },
  {
    name: 'camera-denied',
    account: 'learner',
    open: (page, context) => callWithoutPermission(page, context, 'video'),
  },
];
