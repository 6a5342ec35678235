import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { motion, spacing, type Tone } from '../../theme';
import { SignPicture } from '../signs/SignPicture';
import { Icon, type IconName } from '../ui';

interface ChapterIllustrationProps {
  iconRef: string;
  badgeIcon: IconName;
  badgeTone: Tone;
}

/** The chapter's sign with a status badge on its corner. */
export function ChapterIllustration({ iconRef, badgeIcon, badgeTone }: ChapterIllustrationProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <SignPicture path={iconRef} size={148} />
      <Animated.View
        entering={ZoomIn.duration(motion.slowMs)}
        style={[
          styles.badge,
          { backgroundColor: colors[badgeTone].fill, borderColor: colors.background.page },
        ]}
      >
        <Icon name={badgeIcon} size={24} onFill={badgeTone} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  badge: {
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.md,
    width: 56,
    height: 56,
    borderRadius: 28,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
