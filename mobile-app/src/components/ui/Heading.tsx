import { Column } from './Layout';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  overline?: string;
  subtitle?: string;
  variant?: 'title' | 'display';
}

export function Heading({ title, overline, subtitle, variant = 'title' }: HeadingProps) {
  return (
    <Column gap="xs">
      <Column>
        {overline ? (
          <Text variant="label" color="accent">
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
