import { type ComponentProps, type ReactElement, useImperativeHandle, useRef } from 'react';

import { type CameraAdapter, nativeCamera } from '@/adapters/camera';
import { MAX_VIDEO_SECONDS } from '@/constants/media';
import { SECOND_MS } from '@/utils/dates';

function BrowserRecorder({
  ref,
  onReady,
  onError,
}: ComponentProps<CameraAdapter['Recorder']>): ReactElement {
  const mediaRecorderRef = useRef<MediaRecorder>(null);

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true });
      const recorder = new MediaRecorder(stream);
      mediaRecorderRef.current = recorder;
      recorder.start(MAX_VIDEO_SECONDS * SECOND_MS);
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
      });
      for (const track of stream.getTracks()) track.stop();
      return URL.createObjectURL(data);
    },
    stopRecording: () => mediaRecorderRef.current?.stop(),
  }));

  return <nativeCamera.Viewfinder ref={null} onReady={onReady} onError={onError} />;
}

/** expo-camera takes photos in a browser, but records no video. */
export const browserCamera: CameraAdapter = { ...nativeCamera, Recorder: BrowserRecorder };
