import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MediaImage } from '../media/MediaImage';

const PADDING_FRACTION = 0.12;
const RADIUS_FRACTION = 0.18;

/** A sign on a white square, beside a text that names it. */
export function SignPicture({ path, size = 48 }: { path: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        padding: size * PADDING_FRACTION,
        borderRadius: size * RADIUS_FRACTION,
        borderWidth: 1,
        borderColor: colors.border.divider,
        backgroundColor: colors.background.sign,
      }}
    >
      <MediaImage isThumbnail path={path} label="" style={{ flex: 1 }} />
    </View>
  );
}
