export { openSettings } from 'expo-linking';
