import type { ComponentProps } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { typography } from '../../theme';
import { Text } from '../ui';

/** Course text, in the size that the student chose in the reader. */
export function ReaderText({
  variant = 'reader',
  ...textProps
}: Omit<ComponentProps<typeof Text>, 'style'>) {
  const scale = useSettings().settings.readerTextPercent / 100;
  const { fontSize, lineHeight } = typography[variant];

  return (
    <Text
      variant={variant}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      {...textProps}
    />
  );
}
