import Ionicons from '@expo/vector-icons/Ionicons';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { IBMPlexSansDevanagari_400Regular } from '@expo-google-fonts/ibm-plex-sans-devanagari/400Regular';
import { IBMPlexSansDevanagari_500Medium } from '@expo-google-fonts/ibm-plex-sans-devanagari/500Medium';
import { IBMPlexSansDevanagari_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-devanagari/600SemiBold';
import { IBMPlexSansDevanagari_700Bold } from '@expo-google-fonts/ibm-plex-sans-devanagari/700Bold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.en.regular]: IBMPlexSans_400Regular,
  [fontFamilies.en.medium]: IBMPlexSans_500Medium,
  [fontFamilies.en.semibold]: IBMPlexSans_600SemiBold,
  [fontFamilies.en.bold]: IBMPlexSans_700Bold,
  [fontFamilies.hi.regular]: IBMPlexSansDevanagari_400Regular,
  [fontFamilies.hi.medium]: IBMPlexSansDevanagari_500Medium,
  [fontFamilies.hi.semibold]: IBMPlexSansDevanagari_600SemiBold,
  [fontFamilies.hi.bold]: IBMPlexSansDevanagari_700Bold,
  [fontFamilies.mono]: JetBrainsMono_600SemiBold,
  ...Ionicons.font,
};
