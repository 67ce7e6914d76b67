import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

interface VideoPlayerProps {
  url: string;
  onError: () => void;
}

export interface VideoAdapter {
  /** Fills its parent, and plays with the system's controls while it is mounted. */
  Player: ComponentType<VideoPlayerProps>;
}

function NativeVideoPlayer({ url, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(url);

  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      contentFit="contain"
      // Android's default surface does not follow the pager's transform.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

export const nativeVideo: VideoAdapter = { Player: NativeVideoPlayer };

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
