import { StyleSheet } from 'react-native';

import { Column } from './Layout';
import { Text } from './Text';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';

interface HeadingProps {
  title: string;
  overline?: string;
  subtitle?: string;
  variant?: 'title' | 'display';
}

export function Heading({ title, overline, subtitle, variant = 'title' }: HeadingProps) {
  const isNarrow = useIsNarrowPhone();

  return (
    <Column gap="xs">
      <Column>
        {overline ? (
          <Text variant="label" color="accent" style={isNarrow && styles.narrowOverline}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant={variant}>
          {title}
        </Text>
      </Column>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  narrowOverline: { letterSpacing: 1 },
});
