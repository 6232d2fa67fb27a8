// Expo's setup comes as source, and reads this without declaring it.
interface Window {
  $$EXPO_INITIAL_PROPS?: unknown;
}
