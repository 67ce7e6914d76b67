import { Camera, CameraView } from 'expo-camera';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';

import { BYTES_PER_MEGABYTE, MAX_MEGABYTES, MAX_VIDEO_SECONDS } from '@/constants/media';

export interface ViewfinderHandle {
  /** Resolves to the URI of the photo. */
  takePhoto: () => Promise<string>;
}

interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export type CameraFacing = 'back' | 'front';

export interface RecorderHandle {
  /** Resolves to the URI of the video, after `stopRecording` or at an upload limit. */
  recordVideo: () => Promise<string>;
  stopRecording: () => void;
}

interface RecorderProps extends Omit<ViewfinderProps, 'ref'> {
  ref: Ref<RecorderHandle>;
  facing: CameraFacing;
}

export interface CameraAdapter {
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  requestMicrophonePermission: () => Promise<boolean>;
  /** The back camera's live picture, which fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Fills its parent. Unlike the system's camera app, it records within the size limit. */
  Recorder: ComponentType<RecorderProps>;
}

// A minute takes 38 MB.
const VIDEO_BITS_PER_SECOND = 5_000_000;
// For a camera that ignores the bit rate. The margin is for the index, which is written last.
const MAX_RECORDING_BYTES = (MAX_MEGABYTES.video - 5) * BYTES_PER_MEGABYTE;

function NativeViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the camera unmounted');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function NativeRecorder({ ref, facing, onReady, onError }: RecorderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      const video = await cameraRef.current?.recordAsync({
        // iOS applies `videoBitrate` only together with a codec.
        codec: 'avc1',
        maxDuration: MAX_VIDEO_SECONDS,
        maxFileSize: MAX_RECORDING_BYTES,
      });
      if (!video) throw new Error('recordAsync returned no video');
      return video.uri;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: CameraAdapter = {
  // The image picker's request also covers the storage access that it needs before Android 10.
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  requestMicrophonePermission: async () =>
    (await Camera.requestMicrophonePermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
  Recorder: NativeRecorder,
};
