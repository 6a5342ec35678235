import { act, screen } from '@testing-library/react-native';

import { SignClockBadge } from './SignClock';
import { renderWithProviders } from '../../../../testing/renderWithProviders';

afterEach(() => jest.useRealTimers());

test.each([
  { isRunning: true, expectedLabel: '27 seconds left' },
  { isRunning: false, expectedLabel: '30 seconds left' },
])('only a running clock counts down ($isRunning)', async ({ isRunning, expectedLabel }) => {
  jest.useFakeTimers();
  await renderWithProviders(<SignClockBadge remainingMs={30_000} isRunning={isRunning} />);

  await act(async () => jest.advanceTimersByTime(3000));

  expect(screen.getByRole('timer', { name: expectedLabel })).toBeOnTheScreen();
});
