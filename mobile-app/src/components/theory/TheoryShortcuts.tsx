import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, Icon, Row, Text } from '../ui';

const SHORTCUTS = [
  { routeName: 'Signs', icon: 'warning' },
  { routeName: 'Films', icon: 'play-circle' },
  { routeName: 'Games', icon: 'game-controller' },
] as const;

export function TheoryShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="md" align="stretch">
      {SHORTCUTS.map(({ routeName, icon }) => (
        <Card
          key={routeName}
          isPadded={false}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={26} color="accent" />
          <Text variant="label" maxFontSizeMultiplier={1.5}>
            {t(`theory.shortcuts.${routeName}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
