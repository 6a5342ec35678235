import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MediaImage } from '../media/MediaImage';

const PADDING_FRACTION = 0.12;
const RADIUS_FRACTION = 0.18;
const COMPACT_MAX_SIZE = 200;

interface SignPictureProps {
  path: string;
  size?: number;
  /** For a sign that no adjacent text names. Such a sign offers Retry if it fails to load. */
  label?: string;
  onLoad?: () => void;
}

/** A sign on a white square. */
export function SignPicture({ path, size = 48, label = '', onLoad }: SignPictureProps) {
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
      <MediaImage
        isThumbnail={label === ''}
        isCompact={label !== '' && size <= COMPACT_MAX_SIZE}
        path={path}
        label={label}
        onLoad={onLoad}
        style={{ flex: 1 }}
      />
    </View>
  );
}
