import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';

export function RetryBanner({ onRetry }: { onRetry: () => Promise<unknown> | void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRetrying, startRetry] = useTransition();

  return (
    <Row role="alert" gap="md" style={[styles.banner, { backgroundColor: colors.warning.tint }]}>
      <Icon name="cloud-offline-outline" size={20} color="warning" />
      <Text variant="bodyStrong" color="warning" fill>
        {t('common.noConnection')}
      </Text>
      <Touchable
        aria-label={t('common.retry')}
        disabled={isRetrying}
        onPress={() => startRetry(async () => void (await onRetry()))}
        style={styles.retryButton}
      >
        {isRetrying ? (
          <ActivityIndicator aria-hidden color={colors.warning.text} />
        ) : (
          <Text variant="label" color="warning">
            {t('common.retry')}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  retryButton: { justifyContent: 'center' },
});
