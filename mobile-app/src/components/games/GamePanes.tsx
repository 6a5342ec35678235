import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing } from '../../theme';
import { Column, ScrollContent } from '../ui';

interface GamePanesProps {
  /** Spans both panes. */
  progress?: ReactNode;
  scene: ReactNode;
}

/** A scrolling body with `scene` above `children`, or beside them in landscape. */
export function GamePanes({ progress, scene, children }: PropsWithChildren<GamePanesProps>) {
  const isLandscape = useIsLandscape();

  return (
    <ScrollContent isWide={isLandscape}>
      {progress}
      <Column gap="md" style={isLandscape && styles.panes}>
        <Column gap="md" style={isLandscape && styles.scenePane}>
          {scene}
        </Column>
        <Column gap="md" style={isLandscape && styles.sidePane}>
          {children}
        </Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.xxl },
  scenePane: { flex: 3 },
  sidePane: { flex: 2 },
});
