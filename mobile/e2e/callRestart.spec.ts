import { expect } from '@playwright/test';

import { createAcceptedBooking } from './support/bookings';
import { connectCall, countReceivedBytes, recordMedia } from './support/calls';
import { openThread } from './support/chat';
import { test } from './support/fixtures';

/** Chromium cannot change its network, so the state that a change causes is reported once. */
function reportDisconnection(page) {
  return page.evaluate(() => {
    const { peerConnection } = window;
    const descriptor = { value: 'disconnected', configurable: true };
    Object.defineProperty(peerConnection, 'connectionState', descriptor);
    peerConnection.dispatchEvent(new Event('connectionstatechange'));
    delete peerConnection.connectionState;
  });
}

function getRemotePort(page) {
  return page.evaluate(() => {
    const [{ transport }] = window.peerConnection.getSenders();
    return transport.iceTransport.getSelectedCandidatePair().remote.port;
  });
}

test('an interrupted call continues over a new route', async ({ server, openApp }) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ language: 'en' });
  await createAcceptedBooking(server, { learner, teacher });
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);
  await recordMedia(learnerPage);
  await openThread(learnerPage, server, learner, teacher);
  await connectCall(learnerPage, teacherPage, 'Voice call');
  const initialPort = await getRemotePort(learnerPage);

  await reportDisconnection(learnerPage);

  await expect.poll(() => getRemotePort(learnerPage)).not.toBe(initialPort);
  const byteCount = await countReceivedBytes(learnerPage, 'audio');
  await expect.poll(() => countReceivedBytes(learnerPage, 'audio')).toBeGreaterThan(byteCount);
});
