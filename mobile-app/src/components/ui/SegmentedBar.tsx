import { StyleSheet, View } from 'react-native';

import { Row } from './Layout';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme';

interface SegmentedBarProps {
  /** One entry per segment; null is an empty segment. */
  tones: (Tone | null)[];
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function SegmentedBar({ tones, height = 6 }: SegmentedBarProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" aria-hidden>
      {tones.map((tone, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { height, backgroundColor: tone ? colors[tone].stroke : colors.progress.track },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, borderRadius: 3 },
});
