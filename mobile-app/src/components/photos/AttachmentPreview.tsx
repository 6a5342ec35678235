import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { PickedPhoto } from '../../services/device';
import { radii } from '../../theme';
import { Column, IconButton, ProgressBar, Row, Text } from '../ui';

interface AttachmentPreviewProps {
  photo: PickedPhoto;
  /** From `usePhotoUpload`. */
  uploadProgress: number | null;
  onRemove: () => void;
}

export function AttachmentPreview({ photo, uploadProgress, onRemove }: AttachmentPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUploading = uploadProgress !== null;

  return (
    <Row gap="md">
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel=""
        style={[styles.thumbnail, { backgroundColor: colors.background.inset }]}
      />
      <Column fill gap="sm">
        <Text variant="bodyStrong">{t(isUploading ? 'photos.uploading' : 'photos.attached')}</Text>
        {isUploading && <ProgressBar label={t('photos.uploading')} fraction={uploadProgress} />}
      </Column>
      <IconButton
        variant="plain"
        icon="close"
        label={t('photos.remove')}
        isDisabled={isUploading}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
});
