import amiri from '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf';
import plexRegular from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import plexSemiBold from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import hafs from '@assets/content/quran_font.ttf';
import { fonts } from '@/theme/type';
import { addFont } from './addFont';

export const loadInterfaceFonts = (): Promise<void> =>
  loadAsync({ ...Ionicons.font, [fonts.regular]: plexRegular, [fonts.strong]: plexSemiBold, [fonts.prose]: amiri });

export const loadQuranFont = (): Promise<void> => addFont(fonts.quran, hafs);
