export const durationsMs = {
  sheet: 280,
  ring: 600,
  paintingSlide: 900,
  skyFade: 1200,
  /** The fade that replaces movement under reduced motion. */
  reducedMotion: 150,
  toast: 5000,
} as const;
