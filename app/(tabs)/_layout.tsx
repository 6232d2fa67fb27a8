import { useNavigation, useNavigationContainerRef } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { TabBar } from '@/components/navigation/TabBar';

export default function TabLayout() {
  const navigation = useNavigation();
  const [isLate] = useState(useNavigationContainerRef().isReady);

  // The router adds to the browser's history only for tabs that it saw in the previous state change.
  // When the route guard has held these back, the first switch would replace Home's entry.
  useEffect(() => {
    if (Platform.OS === 'web' && isLate) navigation.setParams(undefined);
  }, [navigation, isLate]);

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
