import Ionicons from '@expo/vector-icons/Ionicons';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold_Italic } from '@expo-google-fonts/barlow/700Bold_Italic';

import { fonts } from '@/lib/theme';

export const fontFiles = {
  [fonts.regular]: Barlow_400Regular,
  [fonts.strong]: Barlow_600SemiBold,
  [fonts.sport]: Barlow_700Bold_Italic,
  ...Ionicons.font,
};
