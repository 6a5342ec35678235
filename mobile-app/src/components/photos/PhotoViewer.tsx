import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableView } from './ZoomableView';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { FullScreenModal, IconButton, Row, Text } from '../ui';

interface PhotoViewerProps {
  path: string;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ path, label, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <FullScreenModal label={label} animationType="fade" onClose={onClose}>
      {/* On Android, a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { backgroundColor: colors.background.page }]}
      >
        <Row gap="md" style={[styles.header, { marginTop: insets.top, marginLeft: insets.left }]}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text variant="heading" numberOfLines={1} fill>
            {label}
          </Text>
        </Row>
        <ZoomableView>
          <MediaImage path={path} label={label} style={StyleSheet.absoluteFill} />
        </ZoomableView>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
