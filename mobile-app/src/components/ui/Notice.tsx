import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, type Tone } from '../../theme';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon = 'information-circle',
  children,
}: PropsWithChildren<NoticeProps>) {
  const { colors } = useTheme();
  return (
    <Row
      align="flex-start"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <Column fill gap="xs">
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {message ? <Text>{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radii.card },
});
