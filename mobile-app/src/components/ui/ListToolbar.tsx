import type { PropsWithChildren } from 'react';

import { contentStyles } from './contentStyles';
import { Column } from './Layout';
import { spacing } from '../../theme';

/** Search and filters that stay above a list while it loads and scrolls. */
export function ListToolbar({ children }: PropsWithChildren) {
  return (
    <Column style={[contentStyles.column, contentStyles.padded, { paddingBottom: spacing.xs }]}>
      {children}
    </Column>
  );
}
