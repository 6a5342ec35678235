import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, EmptyState } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.background.page }}>
      <EmptyState
        tone="warning"
        icon="construct"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Column>
  );
}

/** Replaces a screen that failed to render, and lets the user start again from the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
