import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Column, Icon } from '../ui';

interface PlayBadgeProps {
  symbol: 'play' | 'refresh' | 'spinner';
  size: number;
}

/** The round symbol on a film's poster. The surrounding control carries the label. */
export function PlayBadge({ symbol, size }: PlayBadgeProps) {
  const { accent } = useTheme().colors;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: 2,
        borderColor: accent.onFill,
        backgroundColor: accent.fill,
      }}
    >
      {symbol === 'spinner' ? (
        <ActivityIndicator color={accent.onFill} />
      ) : (
        <Icon name={symbol} size={size / 2} onFill="accent" />
      )}
    </Column>
  );
}
