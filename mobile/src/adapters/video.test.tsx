import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { nativeVideo } from './video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderPlayer() {
  const player = Object.assign(new EventEmitter(), { play: jest.fn() });
  const onError = jest.fn();
  useVideoPlayer.mockReturnValue(player);
  render(<nativeVideo.Player url="https://api.example.com/media/video-1" onError={onError} />);
  return { player, onError };
}

it('starts playing when it is mounted', () => {
  const { player } = renderPlayer();

  expect(player.play).toHaveBeenCalledTimes(1);
});

it.each([
  ['error', 1],
  ['readyToPlay', 0],
])('on the status %s calls onError %i times', (status, expectedCallCount) => {
  const { player, onError } = renderPlayer();

  player.emit('statusChange', { status });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});
