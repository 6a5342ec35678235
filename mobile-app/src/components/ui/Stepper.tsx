import { useTranslation } from 'react-i18next';

import { AnnouncedText } from './AnnouncedText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useTheme } from '../../context/ThemeContext';
import { playSelectionHaptic } from '../../services/haptics';
import { radii } from '../../theme';

interface StepperProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, step = 1, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function changeValue(difference: number): void {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <Row style={{ backgroundColor: colors.background.inset, borderRadius: radii.control }}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <AnnouncedText variant="smallNumber" align="center" fill>
        {valueText}
      </AnnouncedText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}
