import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { hyphenateSignName } from '../../models/signs';
import type { SignRead } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Text, Touchable } from '../ui';

interface SignTileProps {
  sign: SignRead;
  /** Whether a tablet's detail pane shows `sign`. */
  isSelected: boolean;
  onPress: () => void;
}

export function SignTile({ sign, isSelected, onPress }: SignTileProps) {
  const { accent, background, border } = useTheme().colors;

  return (
    <Touchable
      aria-label={`${sign.code} ${sign.name}`}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: accent.tint, borderColor: accent.stroke }
          : { backgroundColor: background.card, borderColor: border.divider },
      ]}
    >
      <View style={[styles.pictureFrame, { backgroundColor: background.sign }]}>
        <MediaImage isThumbnail path={sign.imageRef} label="" style={styles.picture} />
      </View>
      <View style={styles.texts}>
        <Text variant="label" color="accent">
          {sign.code}
        </Text>
        <Text variant="caption" numberOfLines={3} android_hyphenationFrequency="normal">
          {hyphenateSignName(sign.name)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.xs, borderRadius: radii.card, borderWidth: 1 },
  pictureFrame: { padding: 10, borderRadius: radii.control },
  picture: { height: 72 },
  texts: { padding: spacing.xs, paddingTop: spacing.sm },
});
