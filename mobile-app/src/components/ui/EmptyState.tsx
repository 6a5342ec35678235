import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { Column } from './Layout';
import { RoadsideIllustration } from './RoadsideIllustration';
import { Text } from './Text';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { spacing, type Tone } from '../../theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Replaces the illustration that shows `icon`; `false` leaves it out. */
  illustration?: ReactNode;
}

/** A picture, a sentence and, as `children`, the next action. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  illustration,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const padding = useIsNarrowPhone() ? spacing.xs : spacing.xl;

  return (
    <Column align="center" justify="center" gap="md" style={[styles.container, { padding }]}>
      {illustration ?? <RoadsideIllustration icon={icon} tone={tone} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.xs },
});
