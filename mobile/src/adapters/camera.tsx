import { CameraView } from 'expo-camera';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';

export interface ViewfinderHandle {
  /** Resolves to the URI of the photo. */
  takePhoto: () => Promise<string>;
}

interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface CameraAdapter {
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** The back camera's live picture, which fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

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

export const nativeCamera: CameraAdapter = {
  // The image picker's request also covers the storage access that it needs before Android 10.
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
};
