import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Column, Row, Text } from '../ui';

interface MessageBubbleProps {
  isOwn: boolean;
  text: string;
  photo: ReactNode;
}

/** `children` are the time or the status, in the bubble's lower corner. */
export function MessageBubble({
  isOwn,
  text,
  photo,
  children,
}: PropsWithChildren<MessageBubbleProps>) {
  const { colors } = useTheme();

  return (
    <Column
      role="article"
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.partnerBubble,
        photo ? styles.photoBubble : null,
        {
          backgroundColor: isOwn ? colors.accent.tint : colors.background.card,
          borderColor: colors.border.divider,
        },
      ]}
    >
      {photo}
      <Column style={styles.content}>
        {text ? <Text selectable>{text}</Text> : null}
        <Row gap="xs" justify="flex-end">
          {children}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: radii.tag },
  partnerBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: radii.tag },
  photoBubble: { width: 264 },
  content: { paddingHorizontal: 10, paddingVertical: 6, gap: 2 },
});
