import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { expoDateTimePicker } from './expoDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's picker received. */
function renderPicker(props) {
  render(<expoDateTimePicker.Picker onClose={jest.fn()} {...props} />);
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker).mock
    .calls[0][0];
}

test('a date picked at 00:30 stays that date', () => {
  const onChange = jest.fn();
  const nativeProps = renderPicker({ mode: 'date', value: '2027-01-08', onChange });

  nativeProps.onValueChange({}, new Date(2027, 0, 12, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});

test('the picker opens at the given time of day', () => {
  const nativeProps = renderPicker({ mode: 'time', value: '09:15' });

  expect([nativeProps.value.getHours(), nativeProps.value.getMinutes()]).toEqual([9, 15]);
});
