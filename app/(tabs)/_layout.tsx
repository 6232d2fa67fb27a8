import { useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useText } from '@/lib/i18n';
import { COLUMN_WIDTH, fonts, useTones } from '@/lib/theme';

const BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', text: 'home', icon: 'home' },
  { name: 'courts', text: 'courts', icon: 'grid' },
  { name: 'ranking', text: 'ranking', icon: 'podium' },
  { name: 'events', text: 'events', icon: 'trophy' },
  { name: 'club', text: 'club', icon: 'people' },
  { name: 'profile', text: 'profile', icon: 'person' },
] as const;

export default function TabLayout() {
  const { t } = useText();
  const { accent, muted } = useTones();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();

  // The router adds to the browser's history only for tabs that it saw in the previous state change.
  // These mount after the route guard lets them, so the first switch would replace Home's entry.
  useEffect(() => {
    if (Platform.OS === 'web') navigation.setParams(undefined);
  }, [navigation]);

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
        },
      }}
    >
      {TABS.map(({ name, text, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${text}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // The margin takes back the tab's padding, which long labels need on a narrow phone.
  label: {
    fontFamily: fonts.strong,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
    marginHorizontal: -5,
    maxWidth: 120,
  },
});
