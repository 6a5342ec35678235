import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';

import { ExpoVideoPlayer } from './ExpoVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const props = {
  source: { uri: 'http://localhost/media/a.mp4' },
  onReady: jest.fn(),
  onTimeChange: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
};

function renderPlayer(status: VideoPlayer['status']) {
  const player = Object.assign(new EventEmitter() as VideoPlayer, {
    status,
    play: jest.fn(),
    pause: jest.fn(),
  });
  jest.mocked(useVideoPlayer).mockReturnValue(player);
  return { player, ...render(<ExpoVideoPlayer isPlaying {...props} />) };
}

test('a video that was ready before the subscription is reported as ready', () => {
  renderPlayer('readyToPlay');

  expect(props.onReady).toHaveBeenCalledTimes(1);
});

test('a video that fails to load is reported', () => {
  const { player } = renderPlayer('loading');

  Object.assign(player, { status: 'error' });
  act(() => player.emit('statusChange', { status: 'error' }));

  expect(props.onError).toHaveBeenCalledTimes(1);
});

test('the player pauses when isPlaying turns false', () => {
  const { player, rerender } = renderPlayer('readyToPlay');

  rerender(<ExpoVideoPlayer isPlaying={false} {...props} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
});
