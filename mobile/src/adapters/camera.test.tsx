import { render } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { nativeCamera } from './camera';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/camera.jpg' });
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
