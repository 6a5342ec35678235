import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useTheme } from '../../context/ThemeContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateTimePickerProps } from '../../services/device';
import { radii, spacing } from '../../theme';

type DateTimeFieldProps = FieldFrameProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange' | 'minDate' | 'maxDate'>;

/** Picks a date (`YYYY-MM-DD`) or a time of day (`HH:mm`) with the platform's picker. */
export function DateTimeField({ label, hint, error, ...pickerProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { locale } = useSettings().settings;
  const { Picker, isDialog } = useDeviceServices().dateTimePicker;
  const { formatDate } = useFormatters();
  const picker = useDisclosure();
  const isDate = pickerProps.mode === 'date';
  const valueText = isDate ? formatDate(pickerProps.value, 'shortWithYear') : pickerProps.value;
  const pickerElement = (
    <Picker
      {...pickerProps}
      label={label}
      locale={locale}
      colorScheme={scheme}
      onClose={picker.close}
    />
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={picker.open}
        style={[
          styles.control,
          {
            backgroundColor: colors.background.card,
            borderColor: error ? colors.danger.stroke : colors.border.control,
          },
        ]}
      >
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={20} color="tertiary" />
        <Text>{valueText}</Text>
      </Touchable>
      {isDialog ? (
        picker.isOpen && pickerElement
      ) : (
        <Sheet isOpen={picker.isOpen} onClose={picker.close} title={label}>
          {pickerElement}
          <Button label={t('common.done')} onPress={picker.close} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
