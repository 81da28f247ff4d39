import type { SkyPhase } from '../types/time';

/** Colours over the paintings, which are the same in both themes. */
const PAINTING_COLORS = {
  onPainting: '#FFFFFF',
  onPaintingTrack: 'rgba(255, 255, 255, 0.28)',
  paintingControl: 'rgba(16, 24, 30, 0.36)',
  paintingShade: 'rgba(16, 24, 30, 0.78)',
  currentMarker: '#B84A30',
  doneMarker: '#4F6148',
  passedMarker: '#D9E2D3',
  upcomingMarker: '#FBF8EE',
  reviewMarkerOutline: '#E0A840',
};

export const LIGHT_COLORS = {
  ...PAINTING_COLORS,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  scrim: 'rgba(16, 24, 30, 0.44)',
  textPrimary: '#2C2C2C',
  textSecondary: '#646862',
  primary: '#5A6B52',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EDF1EA',
  secondary: '#8A5A1C',
  secondaryContainer: '#FAF0DE',
  error: '#B23B35',
  errorContainer: '#FBECEA',
  inverseError: '#F28B85',
  entryIndicator: '#BA7A24',
  outline: '#868B83',
  border: '#E0E0E0',
  accent: '#8B9D83',
  highlightYellow: '#FAE8B0',
  highlightGreen: '#D6E7CB',
  highlightBlue: '#D3E4F1',
  highlightPink: '#F6D9D6',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...PAINTING_COLORS,
  background: '#121212',
  surface: '#1E1E1E',
  scrim: 'rgba(0, 0, 0, 0.64)',
  textPrimary: '#F5F5F5',
  textSecondary: '#B8B8B8',
  primary: '#A3B899',
  onPrimary: '#1E1E1E',
  primaryContainer: '#2B3229',
  secondary: '#E3BA7C',
  secondaryContainer: '#382E1E',
  error: '#F28B85',
  errorContainer: '#3A2322',
  inverseError: '#B23B35',
  entryIndicator: '#E3BA7C',
  outline: '#7C8079',
  border: '#333333',
  accent: '#8B9D83',
  highlightYellow: '#54461C',
  highlightGreen: '#33482C',
  highlightBlue: '#294357',
  highlightPink: '#583435',
};

/** The colour at the top edge of each painting. */
export const ZENITH_COLORS: Record<SkyPhase, string> = {
  dawn: '#1D2F50',
  day: '#1C4462',
  dusk: '#1B1C3F',
  night: '#060D20',
};

/** Appends `opacity`, from 0 to 1, to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
