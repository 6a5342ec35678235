import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ReaderFooter } from './ReaderFooter';
import { renderWithAudio } from '../../../testing/renderWithAudio';
import { createTextBlock } from '../../../testing/theoryFactories';
import { useChapterNarration } from '../../hooks/useChapterNarration';

const handleFinish = jest.fn();

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

/** Each argument holds the paragraphs of one section. */
async function startListening(...sectionTexts: string[][]) {
  const sections = sectionTexts.map((texts) => ({ title: '', blocks: [createTextBlock(texts)] }));

  function Reader() {
    const [sectionIndex, onSectionChange] = useState(0);
    const narration = useChapterNarration({
      sections,
      sectionIndex,
      onSectionChange,
      onFinish: handleFinish,
    });
    return (
      <ReaderFooter
        narration={narration}
        isFirstSection
        isLastSection={false}
        onPressContents={jest.fn()}
        onPressPrevious={jest.fn()}
        onPressNext={() => onSectionChange(sectionIndex + 1)}
      />
    );
  }

  const { audioOutput } = await renderWithAudio(<Reader />);
  await pressButton('Listen to the chapter');
  return audioOutput;
}

test('a chapter of 9,000 characters is read in full', async () => {
  const longParagraph = 'Give way. '.repeat(700);
  const shortParagraph = 'Look left.'.repeat(200);
  const audioOutput = await startListening([longParagraph], [shortParagraph]);

  let spokenText = '';
  while (audioOutput.listPlaying().length > 0) {
    spokenText += audioOutput.listPlaying().join('');
    await audioOutput.endPlayback();
  }

  expect(spokenText).toBe(longParagraph + shortParagraph);
});

test('the footer counts the paragraph being read', async () => {
  const audioOutput = await startListening(['One.', 'Two.', 'Three.']);

  await audioOutput.endPlayback();

  expect(screen.getByText('Reading aloud · paragraph 2 of 3')).toBeVisible();
});

test('listening to the end finishes the chapter', async () => {
  const audioOutput = await startListening(['One.']);

  await audioOutput.endPlayback();

  expect(handleFinish).toHaveBeenCalledTimes(1);
});

test('listening again after the end starts at the first paragraph', async () => {
  const audioOutput = await startListening(['One.', 'Two.']);
  await audioOutput.endPlayback();
  await audioOutput.endPlayback();

  await pressButton('Listen to the chapter');

  expect(audioOutput.listPlaying()).toEqual(['One.']);
});

test('pausing in the last paragraph does not finish the chapter', async () => {
  await startListening(['One.']);

  await pressButton('Pause reading');

  expect(handleFinish).not.toHaveBeenCalled();
});

test('listening resumes at the paused paragraph', async () => {
  const audioOutput = await startListening(['One.', 'Two.']);
  await audioOutput.endPlayback();
  await pressButton('Pause reading');

  await pressButton('Listen to the chapter');

  expect(audioOutput.listPlaying()).toEqual(['Two.']);
});

test('listening starts at the section that the student turned to', async () => {
  const audioOutput = await startListening(['One.'], ['Two.']);
  await pressButton('Pause reading');
  await pressButton('Next');

  await pressButton('Listen to the chapter');

  expect(audioOutput.listPlaying()).toEqual(['Two.']);
});

test('a new speed applies to the current paragraph', async () => {
  const audioOutput = await startListening(['One.']);

  await pressButton('Audio speed 1×');

  expect(audioOutput.speak).toHaveBeenLastCalledWith(
    'One.',
    expect.objectContaining({ speed: 1.25 }),
  );
});
