import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { getInitials } from '../../models/names';
import type { Tone } from '../../theme';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = 'neutral' }: AvatarProps) {
  const { colors } = useTheme();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: colors[tone].stroke,
    backgroundColor: colors.background.card,
  };

  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
