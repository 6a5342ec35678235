import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';

import { AudioButton } from './AudioButton';
import { renderWithAudio } from '../../../testing/renderWithAudio';
import { subscribeToBanners } from '../../services/banners';
import { Button } from '../ui';

function pressButton(name = 'Read aloud') {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

test('each text is spoken as a sentence', async () => {
  const { audioOutput } = await renderWithAudio(<AudioButton texts={['Who goes?', 'I do', 'B']} />);

  await pressButton();

  expect(audioOutput.listPlaying()).toEqual(['Who goes? I do. B.']);
});

test('a recording plays instead of speech', async () => {
  const { audioOutput } = await renderWithAudio(
    <AudioButton texts={['Stop.']} audioRef="/media/a.mp3" />,
  );

  await pressButton();

  expect(audioOutput.listPlaying()).toEqual([expect.stringContaining('/media/a.mp3')]);
});

test('speech replaces a recording that fails', async () => {
  const { audioOutput } = await renderWithAudio(
    <AudioButton texts={['Stop.']} audioRef="/media/a.mp3" />,
  );
  audioOutput.playRecording.mockRejectedValue(new Error('No connection'));

  await pressButton();

  expect(audioOutput.listPlaying()).toEqual(['Stop.']);
});

test('starting a second button stops the first', async () => {
  const { audioOutput } = await renderWithAudio(
    <>
      <AudioButton texts={['First.']} />
      <AudioButton texts={['Second.']} label="Second" />
    </>,
  );
  await pressButton();

  await pressButton('Second');

  expect(audioOutput.listPlaying()).toEqual(['Second.']);
  expect(screen.getAllByRole('button', { name: 'Stop reading' })).toHaveLength(1);
});

test('leaving the screen stops the speech', async () => {
  const { audioOutput, leaveScreen } = await renderWithAudio(<AudioButton texts={['Stop.']} />);
  await pressButton();

  await leaveScreen();

  expect(audioOutput.listPlaying()).toEqual([]);
});

test('moving the app to the background stops the speech', async () => {
  const { audioOutput } = await renderWithAudio(<AudioButton texts={['Stop.']} />);
  await pressButton();

  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(audioOutput.listPlaying()).toEqual([]);
});

test('a change of text stops the speech', async () => {
  function Question() {
    const [text, setText] = useState('First.');
    return (
      <>
        <AudioButton texts={[text]} />
        <Button label="Next" onPress={() => setText('Second.')} />
      </>
    );
  }
  const { audioOutput } = await renderWithAudio(<Question />);
  await pressButton();

  await pressButton('Next');

  expect(audioOutput.listPlaying()).toEqual([]);
});

test('a missing voice is explained', async () => {
  const handleBanner = jest.fn();
  const unsubscribe = subscribeToBanners(handleBanner);
  const { audioOutput } = await renderWithAudio(<AudioButton texts={['Stop.']} />);
  audioOutput.hasVoice.mockResolvedValue(false);

  await pressButton();

  unsubscribe();
  expect(handleBanner).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('no English voice') }),
  );
});
