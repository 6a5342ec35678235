import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { getSprucePath } from './sprucePath';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme';

const SPRUCES = [
  getSprucePath(22, 84, 36),
  getSprucePath(48, 62, 58),
  getSprucePath(172, 70, 50),
  getSprucePath(197, 88, 32),
].join('');

/** A milestone between spruces, with `icon` on its face. */
export function RoadsideIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={140}>
        <Circle cx={110} cy={62} r={58} fill={colors[tone].tint} />
        <Path d={SPRUCES} fill={colors.border.divider} />
        <Path d="M76 120V64a34 34 0 0 1 68 0v56z" fill={colors[tone].fill} />
        <Path d="M76 104h68v16H76z" fill={colors.border.control} />
        <Path d="M4 120h212" stroke={colors.border.control} strokeWidth={2} strokeLinecap="round" />
        <Path
          d="M23 134h180"
          stroke={colors.border.divider}
          strokeWidth={3}
          strokeDasharray={[22, 16]}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={36} onFill={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 52, left: 0, right: 0, alignItems: 'center' },
});
