import type { ColorName } from '../../theme';
import type { HighlightColor } from '../../types/records';

export const HIGHLIGHT_COLOR_NAMES: Record<HighlightColor, ColorName> = {
  yellow: 'highlightYellow',
  green: 'highlightGreen',
  blue: 'highlightBlue',
  pink: 'highlightPink',
};
