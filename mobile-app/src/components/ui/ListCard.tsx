import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Layout';
import { spacing } from '../../theme';

/** Puts a divider between its child elements. */
export function DividedItems({ children }: PropsWithChildren) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

/** A card of a few rows. A list of unbounded length is a `VirtualList`. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card isPadded={false} style={styles.card}>
      <DividedItems>{children}</DividedItems>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
