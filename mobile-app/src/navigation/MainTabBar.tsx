import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { useTheme } from '../context/ThemeContext';
import { useIsTablet } from '../hooks/useIsTablet';
import { playSelectionHaptic } from '../services/haptics';
import { spacing } from '../theme';
import type { StaffTabParams, StudentTabParams } from './routes';

type TabName = keyof StudentTabParams | keyof StaffTabParams;

const ICON_BY_TAB = {
  Home: 'speedometer',
  Theory: 'book',
  Tests: 'checkbox',
  Driving: 'car-sport',
  Community: 'people',
  Profile: 'person',
  Today: 'speedometer',
  Schedule: 'calendar',
  Students: 'people',
  Messages: 'chatbubbles',
  School: 'business',
} as const satisfies Record<TabName, string>;

/** A bottom bar on a phone and a navigation rail on a tablet. */
function MainTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRail = useIsTablet();
  const layout = isRail ? railStyles : barStyles;

  return (
    <View
      role="tablist"
      style={[
        layout.container,
        {
          borderColor: colors.border.divider,
          paddingTop: isRail ? insets.top : 0,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'tertiary';

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, layout.tab]}
            onPress={() => {
              playSelectionHaptic();
              navigation.navigate(name);
            }}
          >
            {isSelected && (
              <View style={[layout.indicator, { backgroundColor: colors.accent.stroke }]} />
            )}
            <Icon
              name={isSelected ? ICON_BY_TAB[name] : `${ICON_BY_TAB[name]}-outline`}
              color={color}
            />
            <Text
              variant="tag"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface MainTabsProps {
  tabBar: (props: BottomTabBarProps) => ReactElement;
  screenOptions: BottomTabNavigationOptions;
}

export function useMainTabsProps(): MainTabsProps {
  const isTablet = useIsTablet();
  return {
    tabBar: (props) => <MainTabBar {...props} />,
    screenOptions: { headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' },
  };
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { letterSpacing: 0.3 },
  badge: { position: 'absolute', top: '50%', left: '50%', marginTop: -26, marginLeft: spacing.xs },
});

const barStyles = StyleSheet.create({
  container: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, height: 58, paddingHorizontal: 2 },
  indicator: { position: 'absolute', top: 0, width: 28, height: 3 },
});

const railStyles = StyleSheet.create({
  container: { width: 92, borderRightWidth: 1 },
  tab: { flexShrink: 1, height: 78 },
  indicator: { position: 'absolute', left: 0, width: 3, height: 42 },
});
