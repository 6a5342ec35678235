import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FilmCard } from './FilmCard';
import { renderWithAudio } from '../../../testing/renderWithAudio';
import type { FilmRead } from '../../services/api/generated';
import type { VideoPlayerProps } from '../../services/device';

const FILM: FilmRead = {
  id: 'film',
  chapterId: 'chapter',
  isFree: true,
  title: 'The right-hand rule',
  videoRef: '/media/course/a.mp4',
  posterRef: '/media/course/a.svg',
  durationSec: 8,
  byteSize: 50_000,
  captions: [
    { atSec: 0, text: 'A slows down.' },
    { atSec: 4, text: 'B drives first.' },
  ],
};

const VideoPlayer = jest.fn<null, [VideoPlayerProps]>(() => null);

function getVideoProps() {
  return VideoPlayer.mock.lastCall![0];
}

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

async function startFilm() {
  const context = await renderWithAudio(<FilmCard film={FILM} />, { VideoPlayer });
  await pressButton('Play the film');
  await act(async () => getVideoProps().onReady());
  return context;
}

test('a caption is shown and spoken at its time', async () => {
  const { audioOutput } = await startFilm();
  await audioOutput.endPlayback();

  await act(async () => getVideoProps().onTimeChange(4));

  expect(screen.getByText('B drives first.')).toBeVisible();
  expect(audioOutput.listPlaying()).toEqual(['B drives first.']);
});

test('the video waits while the previous caption is being spoken', async () => {
  await startFilm();

  await act(async () => getVideoProps().onTimeChange(4));

  expect(getVideoProps().isPlaying).toBe(false);
});

test('the video plays on when the voice is turned off', async () => {
  const { audioOutput } = await startFilm();
  await act(async () => getVideoProps().onTimeChange(4));

  await pressButton('Turn the voice off');

  expect(getVideoProps().isPlaying).toBe(true);
  expect(audioOutput.listPlaying()).toEqual([]);
});

test('the last caption is spoken to its end after the video has ended', async () => {
  const { audioOutput } = await startFilm();
  await audioOutput.endPlayback();
  await act(async () => getVideoProps().onTimeChange(8));

  await act(async () => getVideoProps().onEnd());

  expect(audioOutput.listPlaying()).toEqual(['B drives first.']);
});

test('leaving the screen stops the video and the voice', async () => {
  const { audioOutput, leaveScreen } = await startFilm();

  await leaveScreen();

  expect(getVideoProps().isPlaying).toBe(false);
  expect(audioOutput.listPlaying()).toEqual([]);
});

test('a failed film plays after a retry', async () => {
  await startFilm();
  await act(async () => getVideoProps().onError());

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Pause the film' })).toBeVisible();
});
