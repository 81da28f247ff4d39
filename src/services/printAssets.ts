import sansSemiBold from '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf';
import serifRegular from '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';
import serifItalic from '@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf';
import serifBold from '@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf';

import cover from '../../assets/paintings/book-cover.jpg';
import type { PrintAssetName } from '../types/services/printing';

export const PRINT_ASSETS: Record<PrintAssetName, { moduleId: number; mimeType: string }> = {
  cover: { moduleId: cover, mimeType: 'image/jpeg' },
  sansSemiBold: { moduleId: sansSemiBold, mimeType: 'font/ttf' },
  serifBold: { moduleId: serifBold, mimeType: 'font/ttf' },
  serifItalic: { moduleId: serifItalic, mimeType: 'font/ttf' },
  serifRegular: { moduleId: serifRegular, mimeType: 'font/ttf' },
};
