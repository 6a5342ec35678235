import { act, fireEvent, screen } from '@testing-library/react-native';

import { SearchField } from './SearchField';
import { renderWithProviders } from '../../../testing/renderWithProviders';

afterEach(() => jest.useRealTimers());

test('consecutive keystrokes cause one search, for the trimmed text', async () => {
  jest.useFakeTimers();
  const onSearch = jest.fn();
  await renderWithProviders(<SearchField placeholder="Search" onSearch={onSearch} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'sto');
  fireEvent.changeText(screen.getByLabelText('Search'), 'stop ');
  await act(async () => jest.advanceTimersByTime(250));

  expect(onSearch.mock.calls).toEqual([['stop']]);
});
