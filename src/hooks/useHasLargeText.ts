import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../theme';

/** Whether the system's text is so large that layouts should stack and drop their decoration. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
