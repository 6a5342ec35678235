import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from '../../theme';

interface NoSelectionStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A detail pane without a selection. Muted, since the list beside it may show an `EmptyState`. */
export function NoSelectionState({ icon, title, message }: NoSelectionStateProps) {
  return (
    <Column fill align="center" justify="center" gap="sm" style={styles.container}>
      <Icon name={icon} size={56} color="tertiary" />
      <Text role="heading" variant="heading" color="secondary" align="center">
        {title}
      </Text>
      <Text color="tertiary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xl },
});
