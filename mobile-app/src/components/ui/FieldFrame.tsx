import type { PropsWithChildren } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" fill>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
