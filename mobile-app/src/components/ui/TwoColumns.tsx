import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Layout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme';

interface TwoColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Shows `left` and `right` in equal columns on a tablet, and `left` above `right` on a phone. */
export function TwoColumns({ left, right }: TwoColumnsProps) {
  const isTablet = useIsTablet();

  return (
    <Column gap="md" style={isTablet && styles.sideBySide}>
      <Column gap="md" fill={isTablet}>
        {left}
      </Column>
      <Column gap="md" fill={isTablet}>
        {right}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
});
