import { screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { Text } from '../../components/ui';

test('the app can be started again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function HomeScreen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Home</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <HomeScreen />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
