import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, permissions } from 'react-native-webrtc';

import { nativeCalls } from './calls';

jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { request: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));

const stream = { getTracks: () => [{}], toURL: () => 'stream-1', release: jest.fn() };

beforeEach(() => {
  permissions.request.mockResolvedValue(true);
  mediaDevices.getUserMedia.mockResolvedValue(stream);
});

it.each([
  ['captureMicrophone', 'microphone'],
  ['captureCamera', 'camera'],
])('%s returns null when the %s is denied', async (captureName, deniedName) => {
  permissions.request.mockImplementation(async ({ name }) => name !== deniedName);

  expect(await nativeCalls[captureName]()).toBeNull();
});

it('omits the null candidate that ends gathering', () => {
  const onCandidate = jest.fn();
  const connection = nativeCalls.createPeerConnection([], { onCandidate });

  connection.onicecandidate({ candidate: { candidate: 'host' } });
  connection.onicecandidate({ candidate: null });

  expect(onCandidate.mock.calls).toEqual([[{ candidate: 'host' }]]);
});

it('asks only Android for Bluetooth access, and continues when it is denied', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  const microphone = await nativeCalls.captureMicrophone();

  expect(request.mock.calls).toEqual(
    Platform.select({ android: [['android.permission.BLUETOOTH_CONNECT']], ios: [] }),
  );
  expect(microphone).not.toBeNull();
});
