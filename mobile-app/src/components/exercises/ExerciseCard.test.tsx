import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ExerciseCard } from './ExerciseCard';
import { renderWithAudio } from '../../../testing/renderWithAudio';
import type { ExerciseRead } from '../../services/api/generated';

const EXERCISE: ExerciseRead = {
  id: 'exercise',
  chapterId: 'chapter',
  kind: 'orderSteps',
  isFree: true,
  audioRef: null,
  imageRef: null,
  prompt: 'You are changing lanes.',
  steps: ['Mirror', 'Signal', 'Steer'],
  explanation: 'Look before you signal.',
  source: 'driving technique',
};

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

test('a wrong choice is announced to screen readers', async () => {
  await renderWithAudio(<ExerciseCard exercise={EXERCISE} />);

  await pressButton('Steer');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not yet. Something else comes before.',
  );
});

test('the answer can be shown after two mistakes', async () => {
  await renderWithAudio(<ExerciseCard exercise={EXERCISE} />);
  await pressButton('Steer');
  await pressButton('Signal');

  await pressButton('Show the answer');

  expect(screen.getByText('Look before you signal.')).toBeOnTheScreen();
});
