import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useMediaFailure, useMediaSource } from '../../hooks/useMediaSource';
import { Button, Column, Icon, IconButton, Text } from '../ui';

interface MediaImageProps {
  /** A `/media/…` path from the API. */
  path: string;
  /** Read by screen readers. Empty for a picture that the text beside it describes. */
  label: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  imageStyle?: StyleProp<ImageStyle>;
  contentFit?: ImageContentFit;
  onLoad?: (size: { width: number; height: number }) => void;
  /** A failed thumbnail shows an icon and no Retry button, since it stands inside a button. */
  isThumbnail?: boolean;
  /** Shows Retry as an icon, for a frame that is too small for the labelled button. */
  isCompact?: boolean;
}

interface ResolvedImageProps extends Omit<MediaImageProps, 'style' | 'isThumbnail' | 'isCompact'> {
  onError: (uri: string) => void;
}

function ResolvedImage({
  path,
  label,
  imageStyle,
  contentFit = 'contain',
  onLoad,
  onError,
}: ResolvedImageProps) {
  const source = useMediaSource(path);
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      onError={() => onError(source.uri)}
      onLoad={(event) => onLoad?.(event.source)}
      style={[StyleSheet.absoluteFill, imageStyle]}
    />
  );
}

interface FailureMessageProps {
  isCompact: boolean;
  onRetry: () => void;
}

function FailureMessage({ isCompact, onRetry }: FailureMessageProps) {
  const { t } = useTranslation();
  const retryProps = { icon: 'refresh', label: t('common.retry'), onPress: onRetry } as const;

  return (
    <>
      <Text variant="caption" color="secondary" align="center">
        {t('common.imageFailed')}
      </Text>
      {isCompact ? (
        <IconButton {...retryProps} />
      ) : (
        <Button variant="text" size="small" {...retryProps} />
      )}
    </>
  );
}

export function MediaImage({
  style,
  isThumbnail = false,
  isCompact = false,
  ...imageProps
}: MediaImageProps) {
  const { colors } = useTheme();
  const { hasFailed, failedUri, setFailedUri } = useMediaFailure(imageProps.path);

  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <Column
          fill
          gap="xs"
          align="center"
          justify="center"
          style={{ backgroundColor: colors.background.inset }}
        >
          {!isCompact && <Icon name="image-outline" color="tertiary" />}
          {!isThumbnail && (
            <FailureMessage isCompact={isCompact} onRetry={() => setFailedUri(null)} />
          )}
        </Column>
      ) : (
        // A new key resolves the source again: the file may have been downloaded meanwhile.
        <ResolvedImage key={failedUri} {...imageProps} onError={setFailedUri} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
