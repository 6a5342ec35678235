import type { DateTimePicker, DateTimePickerProps } from 'mobile-app/src/services/device';

function BrowserPicker({
  mode,
  value,
  minDate,
  maxDate,
  label,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      style={{
        colorScheme,
        font: '18px Barlow_400Regular',
        padding: 12,
        border: '1px solid #7C8594',
        borderRadius: 8,
      }}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { isDialog: false, Picker: BrowserPicker };
