import { screen, userEvent } from '@testing-library/react-native';

import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';
import { renderWithProviders } from '../../../testing/renderWithProviders';

function renderBoundary(query) {
  return renderWithProviders(
    <QueryBoundary query={query}>{(text) => <Text>{text}</Text>}</QueryBoundary>,
  );
}

test('a pending query shows a skeleton', async () => {
  await renderBoundary({ data: undefined, error: null });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('cached data stays on the screen when its refetch fails', async () => {
  await renderBoundary({ data: 'Cached lesson', error: new Error('Refetch failed') });

  expect(screen.getByText('Cached lesson')).toBeOnTheScreen();
});

test('a failed query can be retried', async () => {
  const refetch = jest.fn();
  await renderBoundary({ data: undefined, error: new Error('Request failed'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
