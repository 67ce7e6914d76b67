import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { nativeCamera } from './camera';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/camera.jpg' });
    recordAsync = jest.fn(async () => ({ uri: 'file:///cache/camera.mp4' }));
    render = () => null;
  },
}));

it.each([true, false])('reports a permission with granted=%s', async (granted) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await nativeCamera.requestPermission()).toBe(granted);
});

it('returns the URI of the photo', async () => {
  const viewfinderRef = createRef();
  render(<nativeCamera.Viewfinder ref={viewfinderRef} />);

  expect(await viewfinderRef.current.takePhoto()).toBe('file:///cache/camera.jpg');
});

it('records at a bit rate at which the longest video is within 100 MB', async () => {
  const recorderRef = createRef();
  render(<nativeCamera.Recorder ref={recorderRef} facing="back" />);

  await recorderRef.current.recordVideo();

  const { props, recordAsync } = screen.UNSAFE_getByType(CameraView).instance;
  const [{ maxDuration, maxFileSize }] = recordAsync.mock.lastCall;
  expect((props.videoBitrate / 8) * maxDuration).toBeLessThan(maxFileSize);
  expect(maxFileSize).toBeLessThan(100 * 1024 * 1024);
});
