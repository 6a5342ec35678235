import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { getSprucePath } from './sprucePath';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import type { Tone } from '../../theme';

const WIDTH = 220;
const HEIGHT = 140;
const NARROW_PHONE_SCALE = 0.65;

const SPRUCES = [
  getSprucePath(22, 84, 36),
  getSprucePath(48, 62, 58),
  getSprucePath(172, 70, 50),
  getSprucePath(197, 88, 32),
].join('');

/** A road sign between spruces, with `icon` as its symbol. */
export function RoadsideIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const scale = useIsNarrowPhone() ? NARROW_PHONE_SCALE : 1;

  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M8 120q40-42 84-22t66-8 54 30z" fill={colors[tone].tint} />
        <Path d={SPRUCES} fill={colors.border.divider} />
        <Path d="M110 80v40" stroke={colors.border.control} strokeWidth={5} />
        <Circle cx={110} cy={44} r={40} fill={colors[tone].fill} />
        <Circle cx={110} cy={44} r={35} fill="none" stroke={colors[tone].onFill} strokeWidth={2} />
        <Path d="M4 120h212" stroke={colors.border.control} strokeWidth={2} strokeLinecap="round" />
        <Path
          d="M23 134h180"
          stroke={colors.border.divider}
          strokeWidth={3}
          strokeDasharray={[22, 16]}
        />
      </Svg>
      <View style={[styles.icon, { height: 88 * scale }]}>
        <Icon name={icon} size={36 * scale} onFill={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
