import { LibreCaslonDisplay_400Regular } from '@expo-google-fonts/libre-caslon-display/400Regular';
import { LibreCaslonText_400Regular_Italic } from '@expo-google-fonts/libre-caslon-text/400Regular_Italic';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { typeface } from './tokens';

export const fontFiles = {
  [typeface.serif]: LibreCaslonDisplay_400Regular,
  [typeface.serifItalic]: LibreCaslonText_400Regular_Italic,
  [typeface.regular]: PlusJakartaSans_400Regular,
  [typeface.semibold]: PlusJakartaSans_600SemiBold,
  [typeface.bold]: PlusJakartaSans_700Bold,
};
