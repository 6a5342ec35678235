import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '..';

const MONDAY = 1;

// The native pickers work in the phone's time zone, so values are converted in that zone both ways.
function getNativeProps({ mode, value, minDate, maxDate }: DateTimePickerProps) {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`),
    minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
  };
}

function formatValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      {...getNativeProps(props)}
      aria-label={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.locale === 'sv' ? 'sv-SE' : 'en-GB'}
      themeVariant={props.colorScheme}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => props.onChange(formatValue(props.mode, date))}
    />
  );
}

// The declarative component resets its dialog on every render, so Android uses the imperative API.
function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onDismiss: props.onClose,
      onValueChange: (_event, date) => {
        props.onClose();
        props.onChange(formatValue(props.mode, date));
      },
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

export const expoDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { isDialog: true, Picker: AndroidPicker }
    : { isDialog: false, Picker: IosPicker };
