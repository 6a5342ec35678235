import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PhotoViewer } from './PhotoViewer';
import { useTheme } from '../../context/ThemeContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { radii } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Touchable } from '../ui';

interface PhotoProps {
  path: string;
  /** Names the photo for screen readers and in the viewer. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** An uploaded photo, cropped to a frame of fixed shape. A tap shows all of it in full screen. */
export function Photo({ path, label, style }: PhotoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewer = useDisclosure();

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('photos.openHint')}
        onPress={viewer.open}
        style={style}
      >
        <MediaImage
          isThumbnail
          path={path}
          label=""
          contentFit="cover"
          style={[photoStyles.frame, { backgroundColor: colors.background.inset }]}
        />
      </Touchable>
      {viewer.isOpen && <PhotoViewer path={path} label={label} onClose={viewer.close} />}
    </>
  );
}

export const photoStyles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control },
});
