/** A calendar date as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;

export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';
