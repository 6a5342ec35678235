import type { PropsWithChildren, ReactNode } from 'react';

import { Column } from './Layout';
import { RetryBanner } from './RetryBanner';
import { useIsDetailPane } from './SplitView';
import { ScreenBodyContext, useTopInset } from './topInset';
import { useTheme } from '../../context/ThemeContext';
import { useConnection } from '../../hooks/useConnection';

interface ScreenProps {
  header?: ReactNode;
  /** For a screen that needs no connection, or that shows a retry banner of its own. */
  hidesRetryBanner?: boolean;
}

/** The frame of every screen. `children` are a scrolling body and, optionally, a `Footer`. */
export function Screen({
  header,
  hidesRetryBanner = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { colors } = useTheme();
  const topInset = useTopInset();
  const { isOnline, retryConnection } = useConnection();
  // The list beside a detail pane already shows the banner.
  const isDetailPane = useIsDetailPane();

  return (
    <Column
      fill
      style={{ backgroundColor: colors.background.page, paddingTop: header ? 0 : topInset }}
    >
      {header}
      {!isOnline && !hidesRetryBanner && !isDetailPane && <RetryBanner onRetry={retryConnection} />}
      <ScreenBodyContext value>{children}</ScreenBodyContext>
    </Column>
  );
}
