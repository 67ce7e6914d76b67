import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { buildLocalFile } from './fixtures/media';

function FakeViewfinder({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  return <View testID="viewfinder" {...props} />;
}

function FakeRecorder({ ref, ...props }) {
  const resolveRef = useRef(null);
  useImperativeHandle(ref, () => ({
    recordVideo: () => new Promise((resolve) => (resolveRef.current = resolve)),
    stopRecording: () => resolveRef.current('file:///cache/camera.mp4'),
  }));
  return <View testID="recorder" {...props} />;
}

function FakeVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}

export function createFakeMediaAdapters() {
  return {
    camera: {
      requestPermission: jest.fn(async () => true),
      requestMicrophonePermission: jest.fn(async () => true),
      Viewfinder: FakeViewfinder,
      Recorder: FakeRecorder,
    },
    mediaPicker: {
      pickFiles: jest.fn(async () => []),
      convertPhoto: jest.fn(async (file) => buildLocalFile(file)),
      persistFile: jest.fn(async (file) => file),
      resolveFileUri: (uri) => uri,
      releaseFile: jest.fn(),
      buildFormData: jest.fn(async () => new FormData()),
    },
    video: { Player: FakeVideoPlayer },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
  };
}
