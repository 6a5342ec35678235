import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { QuestionView } from './QuestionView';
import { RunningTestView } from './RunningTestView';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createQuestions, createTest, START_TIME } from '../../../testing/studyFactories';

jest.mock('../../hooks/runningTest', () => ({
  useSaveTest: () => jest.fn(),
  useSubmitTest: () => ({ isPending: false }),
}));
jest.mock('./LeaveTestGuard', () => ({ LeaveTestGuard: () => null }));
jest.mock('./QuestionView', () => ({ QuestionView: jest.fn(() => null) }));

afterEach(() => jest.useRealTimers());

test("the timer's tick does not render the question again", async () => {
  jest.useFakeTimers({ now: START_TIME });
  await renderWithProviders(
    <NavigationContainer>
      <RunningTestView test={createTest('final', createQuestions(70))} />
    </NavigationContainer>,
  );
  jest.mocked(QuestionView).mockClear();

  await act(async () => jest.advanceTimersByTime(3000));

  expect(screen.getByText('49:57')).toBeOnTheScreen();
  expect(QuestionView).not.toHaveBeenCalled();
});

test.each([
  { type: 'review', expectedCalls: [['Correct']] },
  { type: 'final', expectedCalls: [] },
])('only a revealed verdict is announced ($type)', async ({ type, expectedCalls }) => {
  jest.useFakeTimers({ now: START_TIME });
  await renderWithProviders(
    <NavigationContainer>
      <RunningTestView test={createTest(type, createQuestions(70))} />
    </NavigationContainer>,
  );

  jest.mocked(QuestionView).mock.lastCall[0].onSelect(0);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});
