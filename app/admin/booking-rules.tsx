import { useLocalSearchParams } from 'expo-router';

import { RulesEditor } from '@/components/courtAdmin/RulesEditor';

export default function BookingRulesScreen() {
  const { propose } = useLocalSearchParams<{ propose?: string }>();
  return <RulesEditor proposing={Boolean(propose)} />;
}
