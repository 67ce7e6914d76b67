import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { buildLocalFile } from './fixtures/media';

function FakeViewfinder({ ref, onReady, onError }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(onReady, [onReady]);
  return <View testID="viewfinder" onError={onError} />;
}

function FakeVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}

export function createFakeMediaAdapters() {
  return {
    camera: { requestPermission: jest.fn(async () => true), Viewfinder: FakeViewfinder },
    mediaPicker: {
      pickFiles: jest.fn(async () => []),
      convertPhoto: jest.fn(async (file) => buildLocalFile(file)),
      buildFormData: jest.fn(async () => new FormData()),
    },
    video: { Player: FakeVideoPlayer },
  };
}
