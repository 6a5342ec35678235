import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** A short figure to the right of the title, or the label of `onPressDetail`. */
  detail?: string;
  onPressDetail?: () => void;
}

export function Section({
  title,
  detail,
  onPressDetail,
  children,
}: PropsWithChildren<SectionProps>) {
  const detailText = detail ? (
    <Text variant="label" color="accent" align="right">
      {detail}
    </Text>
  ) : null;

  return (
    <Column gap="md" style={styles.section}>
      <Row justify="space-between">
        <Text role="heading" variant="label" color="secondary">
          {title}
        </Text>
        {onPressDetail ? (
          <Touchable onPress={() => onPressDetail()} style={styles.detailButton}>
            {detailText}
          </Touchable>
        ) : (
          detailText
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 6 },
  // The touch target extends beyond the 16 pt title row without making the row taller.
  detailButton: { justifyContent: 'center', marginVertical: -14 },
});
