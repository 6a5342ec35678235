import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { splitDuration } from '../../models/attempts';
import { radii, sizes, spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';

const TICK_INTERVAL_MS = 1000;
const WARNING_THRESHOLD_SEC = 5 * 60;

/** Holds the clock's state itself, so that a tick renders nothing else. */
export function TestTimer({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow(TICK_INTERVAL_MS);
  const remainingSec = Math.max(0, Math.ceil((Date.parse(deadline) - now.getTime()) / 1000));
  const { minutes, seconds } = splitDuration(remainingSec);
  const time = `${minutes}:${seconds}`;
  const isRunningOut = remainingSec <= WARNING_THRESHOLD_SEC;
  const tone = isRunningOut ? 'danger' : 'accent';

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('tests.running.timeLeft', { time })}
      style={[
        styles.timer,
        { backgroundColor: colors[tone].tint, borderColor: colors[tone].stroke },
      ]}
    >
      <Icon name={isRunningOut ? 'alarm' : 'stopwatch-outline'} size={18} color={tone} />
      <Text variant="smallNumber" color={tone}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
