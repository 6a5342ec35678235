import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../theme';

interface MetricRowProps {
  label: string;
  value: string | number;
  onPress?: () => void;
}

export function MetricRow({ label, value, onPress }: MetricRowProps) {
  const content = (
    <>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="smallNumber">{value}</Text>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 5,
  },
});
