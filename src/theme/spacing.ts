export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 48 } as const;

export const radii = { badge: 6, tile: 10, control: 14, card: 16, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 56,
  button: 52,
  input: 48,
  iconTile: 36,
  /** Narrower screens get tighter layouts. */
  regularScreenWidth: 360,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const shadows = {
  card: '0px 2px 12px rgba(0, 0, 0, 0.06)',
  marker: '0px 1px 3px rgba(0, 0, 0, 0.35)',
  elevated: '0px 6px 20px rgba(0, 0, 0, 0.18)',
} as const;
