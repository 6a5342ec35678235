import { screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';
import { renderWithProviders } from '../../../testing/renderWithProviders';

test('a pending button cannot be pressed', async () => {
  const handlePress = jest.fn();
  await renderWithProviders(<Button label="Save" isPending onPress={handlePress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(handlePress).not.toHaveBeenCalled();
});

test('a small button is a 44 pt touch target', async () => {
  await renderWithProviders(<Button label="Save" size="small" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44, minWidth: 44 });
});
