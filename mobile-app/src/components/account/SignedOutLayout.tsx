import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { WelcomeHero } from '../brand/WelcomeHero';

/** Shows the hero beside `children` in landscape. */
export function SignedOutLayout({ children }: PropsWithChildren) {
  const isLandscape = useIsLandscape();

  return (
    <View style={styles.container}>
      {isLandscape && (
        <View style={styles.pane}>
          <WelcomeHero />
        </View>
      )}
      <View style={styles.pane}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  // Clips the stack's screens, which slide sideways during a transition.
  pane: { flex: 1, overflow: 'hidden' },
});
