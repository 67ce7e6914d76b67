import { expect } from '@playwright/test';

import { pressButton } from './pageActions';

/** `callerPage` shows the thread, whose `buttonName` is "Voice call" or "Video call". */
export async function connectCall(callerPage, calleePage, buttonName) {
  await pressButton(callerPage, buttonName);
  await calleePage.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(callerPage.getByRole('timer')).toBeVisible();
  await expect(calleePage.getByRole('timer')).toBeVisible();
}

export function toggleCamera(page) {
  return page.getByRole('switch', { name: 'Camera' }).click();
}

/** Exposes the page's latest peer connection. */
export function recordPeerConnection(page) {
  return page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnection = this;
      }
    };
  });
}

export async function countReceivedBytes(page, kind) {
  const reports = await page.evaluate(async () => [
    ...(await window.peerConnection.getStats()).values(),
  ]);
  const report = reports.find((other) => other.type === 'inbound-rtp' && other.kind === kind);
  return report?.bytesReceived ?? 0;
}

/** Chromium runs with every prompt accepted, so the refusal of `audio` or `video` is simulated. */
export function denyCapture(page, kind) {
  return page.evaluate((deniedKind) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (constraints[deniedKind]) throw new DOMException('Permission denied', 'NotAllowedError');
      return getUserMedia(constraints);
    };
  }, kind);
}

/** Chromium cannot change its network, so the state that a change causes is reported once. */
export function reportDisconnection(page) {
  return page.evaluate(() => {
    const { peerConnection } = window;
    const descriptor = { value: 'disconnected', configurable: true };
    Object.defineProperty(peerConnection, 'connectionState', descriptor);
    peerConnection.dispatchEvent(new Event('connectionstatechange'));
    delete peerConnection.connectionState;
  });
}

export function getRemotePort(page) {
  return page.evaluate(() => {
    const [{ transport }] = window.peerConnection.getSenders();
    return transport.iceTransport.getSelectedCandidatePair().remote.port;
  });
}
