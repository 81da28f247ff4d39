export const THEME_MODES = ['system', 'light', 'dark'] as const;

export const READING_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
