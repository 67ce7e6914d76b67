import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { buildLocalFile } from './fixtures/media';

function FakeViewfinder({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  return <View testID="viewfinder" {...props} />;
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
      persistFile: jest.fn(async (file) => file),
      resolveFileUri: (uri) => uri,
      releaseFile: jest.fn(),
      buildFormData: jest.fn(async () => new FormData()),
    },
    video: { Player: FakeVideoPlayer },
  };
}
