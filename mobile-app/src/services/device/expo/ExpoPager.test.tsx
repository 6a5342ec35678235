import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { ExpoPager } from './ExpoPager';

const handlePageChange = jest.fn();

function createPager(pageIndex: number) {
  return (
    <ExpoPager pageIndex={pageIndex} onPageChange={handlePageChange} style={null}>
      <Text>First</Text>
      <Text>Second</Text>
    </ExpoPager>
  );
}

test('a swipe reports the new page', () => {
  render(createPager(0));

  fireEvent(screen.getByText('First'), 'pageSelected', { nativeEvent: { position: 1 } });

  expect(handlePageChange).toHaveBeenCalledWith(1);
});

test('a new pageIndex turns the native pager', () => {
  render(createPager(0));
  const setPage = jest
    .spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage')
    .mockImplementation();

  screen.rerender(createPager(1));

  expect(setPage).toHaveBeenCalledWith(1);
});
