import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from './MediaImage';
import { useTheme } from '../../context/ThemeContext';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import { radii } from '../../theme';

const ASPECT_RATIO_TOLERANCE = 0.005;

interface ContentPictureProps {
  /** A `/media/…` path from the API. */
  path: string;
  /** Read by screen readers. Empty for a picture that the text beside it describes. */
  label: string;
  /** False inside a card that rounds the corners itself. */
  isRounded?: boolean;
}

/**
 * A course picture in a frame of fixed shape, so that loading moves nothing. A scene fills the
 * frame; a picture of another shape stands on white with a margin. `children` overlay the picture.
 */
export function ContentPicture({
  path,
  label,
  isRounded = true,
  children,
}: PropsWithChildren<ContentPictureProps>) {
  const { colors } = useTheme();
  const [loadedImage, setLoadedImage] = useState<{ path: string; aspectRatio: number }>();
  const isLoaded = loadedImage?.path === path;
  const hasMargin =
    isLoaded && Math.abs(loadedImage.aspectRatio - PICTURE_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE;
  const backgroundColor = hasMargin ? colors.background.sign : colors.background.inset;

  return (
    <View style={[styles.frame, isRounded && styles.rounded, { backgroundColor }]}>
      <MediaImage
        key={path}
        path={path}
        label={label}
        onLoad={({ width, height }) => setLoadedImage({ path, aspectRatio: width / height })}
        style={StyleSheet.absoluteFill}
        imageStyle={[!isLoaded && styles.hidden, hasMargin && styles.withMargin]}
      />
      {isLoaded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
  rounded: { borderRadius: radii.card },
  hidden: { opacity: 0 },
  withMargin: { transform: [{ scale: 0.8 }] },
});
