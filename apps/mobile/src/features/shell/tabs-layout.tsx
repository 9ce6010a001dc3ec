import { useNavigation } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors, useLayout } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { followAwaitedLink } from './awaited-link';
import { TabPage } from './screen-layout';

const tabs = [
  { route: 'index', label: 'Overview', icon: 'overview' },
  { route: 'assets', label: 'Assets', icon: 'assets' },
  { route: 'documents', label: 'Documents', icon: 'documents' },
  { route: 'handover', label: 'Handover', icon: 'handover' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const { hasRail } = useLayout();
  const shape = hasRail
    ? ({
        width: size.rail + insets.left,
        paddingLeft: insets.left,
        flexGrow: 1,
        gap: space.lg,
        alignItems: 'center',
        paddingTop: insets.top + space.xl,
        paddingBottom: insets.bottom + space.sm,
        borderRightWidth: 1,
      } as const)
    : ({
        flexDirection: 'row',
        paddingTop: space.xs,
        paddingBottom: insets.bottom + space.sm,
        borderTopWidth: 1,
      } as const);

  const bar = (
    <View role="tablist" style={{ ...shape, backgroundColor: colors.surface, borderColor: colors.line }}>
      {hasRail && <IconTile name="logo" tone="brand" />}
      {tabs.map(({ route, label, icon }) => {
        const isCurrent = state.routes[state.index]?.name === route;
        const color = isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={{ flexGrow: hasRail ? 0 : 1, alignItems: 'center', gap: 2 }}
          >
            <View
              style={{
                paddingVertical: space.xs,
                paddingHorizontal: space.lg,
                borderRadius: radius.full,
                backgroundColor: isCurrent ? colors.accentSoft : 'transparent',
              }}
            >
              <Icon name={icon} color={color} size={24} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  // A phone on its side is wide enough for the rail, and not tall enough.
  return hasRail ? (
    <ScrollView
      role="navigation"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {bar}
    </ScrollView>
  ) : (
    <View role="navigation">{bar}</View>
  );
}

export function TabsLayout() {
  const [{ hasRail }, navigation] = [useLayout(), useNavigation()];
  // The router wrote the address before there were tabs to ask. Any change has it write that again.
  useEffect(() => navigation.setParams(undefined), [navigation]);
  useEffect(followAwaitedLink, []);
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    />
  );
}
