import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useIsDetailPane } from './SplitView';
import { Text } from './Text';
import { useTopInset } from './topInset';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';

function HeaderFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const paddingTop = useTopInset();
  return (
    <Column style={[styles.frame, { paddingTop, borderColor: colors.border.divider }]}>
      <Row style={styles.content}>{children}</Row>
    </Column>
  );
}

/** The header of a tab's first screen. `children` are its actions. */
export function TabHeader({
  overline,
  title,
  children,
}: PropsWithChildren<{ overline?: string; title: string }>) {
  return (
    <HeaderFrame>
      <Column fill>
        <Heading overline={overline} title={title} />
      </Column>
      {children}
    </HeaderFrame>
  );
}

interface StackHeaderProps {
  title: string;
  /** `close` for a flow that the user leaves, such as a test. */
  leadingAction?: 'back' | 'close';
  onPressLeading?: () => void;
}

/** The header of a pushed screen; a tablet's detail pane has no back button. `children` are its actions. */
export function StackHeader({
  title,
  leadingAction = 'back',
  onPressLeading,
  children,
}: PropsWithChildren<StackHeaderProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDetailPane = useIsDetailPane();

  return (
    <HeaderFrame>
      {!isDetailPane && (
        <IconButton
          icon={leadingAction === 'back' ? 'arrow-back' : 'close'}
          label={t(`common.${leadingAction}`)}
          onPress={onPressLeading ?? (() => navigation.goBack())}
        />
      )}
      <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4} fill>
        {title}
      </Text>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: 1 },
  content: { minHeight: 68, gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
