import NotoSansLight from '@expo-google-fonts/noto-sans/300Light/NotoSans_300Light.ttf';
import NotoSansRegular from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import NotoSansMedium from '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf';
import NotoSansSemiBold from '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf';
import NotoSerifRegular from '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';
import NotoSerifItalic from '@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf';
import NotoSerifMedium from '@expo-google-fonts/noto-serif/500Medium/NotoSerif_500Medium.ttf';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import type { FontFamily } from './fonts';

export const FONT_ASSETS: Record<FontFamily | 'Ionicons', number> = {
  NotoSansLight,
  NotoSansRegular,
  NotoSansMedium,
  NotoSansSemiBold,
  NotoSerifRegular,
  NotoSerifItalic,
  NotoSerifMedium,
  Ionicons,
};
