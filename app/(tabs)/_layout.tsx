import { useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { TabBar } from '@/components/navigation/TabBar';

export default function TabLayout() {
  const navigation = useNavigation();

  // The router adds to the browser's history only for tabs that it saw in the previous state change.
  // These mount after the route guard lets them, so the first switch would replace Home's entry.
  useEffect(() => {
    if (Platform.OS === 'web') navigation.setParams(undefined);
  }, [navigation]);

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation: tabs }) => (
        <TabBar current={state.routes[state.index]?.name} onOpen={tabs.navigate} />
      )}
    />
  );
}
