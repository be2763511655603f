import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Bike from 'lucide-react-native/icons/bike';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { name: 'index', title: 'Ride', icon: Bike },
  { name: 'history', title: 'History', icon: CalendarDays },
  { name: 'routes', title: 'Routes', icon: Route },
  { name: 'settings', title: 'Settings', icon: Settings },
];

// React Native maps `tab` to no iOS trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function AppTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  function selectTab(name: string) {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.instrument,
          borderColor: colors.rule,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={selected}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: touch.button,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
