import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../components/ui';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme';

function TopTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps) {
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.container, { borderColor: colors.border.divider }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, { borderColor: isSelected ? colors.accent.stroke : 'transparent' }]}
          >
            <Text
              variant="chip"
              color={isSelected ? 'primary' : 'tertiary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {descriptors[route.key]?.options.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Props for a material top tab navigator below a header. Each screen sets `options.title`. */
export const topTabsProps = {
  tabBar: (props: MaterialTopTabBarProps) => <TopTabBar {...props} />,
  screenOptions: { lazy: true },
};

const styles = StyleSheet.create({
  container: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
});
