import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { spacing, type TextColor } from '../../theme';

interface ListItemProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable item. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One row of a `ListCard` or a `VirtualList`. `children` appear below the subtitle. */
export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  children,
  ...touchableProps
}: PropsWithChildren<ListItemProps>) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="tertiary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="tertiary" />)}
    </>
  );

  if (!onPress) {
    return <View style={styles.item}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.item} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
});
