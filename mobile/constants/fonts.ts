import Ionicons from '@expo/vector-icons/Ionicons';
import regular from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import medium from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf';
import bold from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf';
import { fontFamilies } from './typography';

/** Imported file by file: the packages' main entries would bundle every weight and icon set. */
export const fontFiles = {
  [fontFamilies.regular]: regular,
  [fontFamilies.medium]: medium,
  [fontFamilies.bold]: bold,
  ...Ionicons.font,
};
