import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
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
  /** Marks the item that a tablet's detail pane shows. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** One row of a `ListCard` or a `VirtualList`. `children` appear below the subtitle. */
export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  isSelected = false,
  onPress,
  children,
  ...touchableProps
}: PropsWithChildren<ListItemProps>) {
  const { colors } = useTheme();
  const content = (
    <>
      {isSelected && (
        <View style={[styles.selectionMarker, { backgroundColor: colors.progress.fill }]} />
      )}
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={isSelected ? 'accent' : titleColor}>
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
  selectionMarker: {
    position: 'absolute',
    left: -spacing.lg,
    top: spacing.md,
    bottom: spacing.md,
    width: 4,
  },
});
