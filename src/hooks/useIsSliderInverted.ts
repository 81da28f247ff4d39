import { Platform } from 'react-native';

import { UI_LANGUAGES } from '../constants/languages';
import { useTextLanguage } from '../contexts/TextLanguageContext';
import { getTextDirection, matchLanguage } from '../domain/language';
import { useAppSelector } from '../store/hooks';
import { selectDeviceLocale } from '../store/selectors';

/** Android's slider follows the layout direction, but `UISlider` follows the phone's language. */
export function useIsSliderInverted(): boolean {
  const { direction } = useTextLanguage();
  const { languageTags } = useAppSelector(selectDeviceLocale);
  const phoneDirection = getTextDirection(matchLanguage(languageTags, UI_LANGUAGES));
  return Platform.OS === 'ios' && direction !== phoneDirection;
}
