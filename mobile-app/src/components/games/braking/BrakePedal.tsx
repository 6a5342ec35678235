import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { radii, sizes, spacing } from '../../../theme';
import { Text } from '../../ui';

export function BrakePedal({ isPressed, onPress }: { isPressed: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { danger } = useTheme().colors;

  return (
    <Pressable
      role="button"
      // The reaction ends when the finger lands. A screen reader sends only `onPress`.
      onPressIn={onPress}
      onPress={onPress}
      style={[
        styles.pedal,
        { backgroundColor: isPressed ? danger.tint : danger.fill, borderColor: danger.stroke },
      ]}
    >
      <Text
        variant="display"
        selectable={false}
        style={{ color: isPressed ? danger.text : danger.onFill }}
      >
        {t(isPressed ? 'games.braking.braking' : 'games.braking.brake')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pedal: {
    // As tall as the stepper and the button that it replaces.
    minHeight: sizes.touchTarget + spacing.sm + sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
  },
});
