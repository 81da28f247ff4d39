import { parseRamp } from '../core/color';

import type { BuildingStyle } from './building';
import { sampleBoards, sampleMasonry, samplePlaster } from './materials';

const SLATE = parseRamp('#252f42 #465269 #7f8490 #cbbfae');
const TERRACOTTA = parseRamp('#342c3e #684a4e #aa7860 #e4b88c');

export const BARN: BuildingStyle = {
  ramp: parseRamp('#22262e #4c423e #8f7054 #d8b484'),
  roofRamp: SLATE,
  sampleTexture: sampleBoards,
  storeyHeight: 60,
  windowRatio: 0,
  lampRatio: 0,
};

export const STONE_HOUSE: BuildingStyle = {
  ramp: parseRamp('#262c40 #585c72 #b49c84 #f6dcac'),
  roofRamp: SLATE,
  sampleTexture: sampleMasonry,
  storeyHeight: 50,
  windowRatio: 0.85,
  lampRatio: 0.2,
  hasTimberGable: true,
  hasIvy: true,
};

export const TILED_HOUSE: BuildingStyle = {
  ...STONE_HOUSE,
  roofRamp: TERRACOTTA,
  hasTimberGable: false,
};

export const LIMEWASHED_HOUSE: BuildingStyle = {
  ...STONE_HOUSE,
  ramp: parseRamp('#30364c #7c7e94 #cdb8a4 #fdeccb'),
  sampleTexture: samplePlaster,
};

export const REFUGE: BuildingStyle = {
  ...STONE_HOUSE,
  ramp: parseRamp('#222842 #4a4e70 #8e7c88 #d8b4a4'),
  roofRamp: TERRACOTTA,
  roofCover: 0.75,
  hasIvy: false,
  windowRatio: 1,
  lampRatio: 1,
};

/** Distant houses after sunset. */
export const TOWN_HOUSE: BuildingStyle = {
  ramp: parseRamp('#1e1c3a #3a3458 #6c5474 #b07c80'),
  roofRamp: parseRamp('#1c1a36 #3a2c4e #74425a #c0705e'),
  sampleTexture: samplePlaster,
  storeyHeight: 30,
  windowRatio: 0.9,
  lampRatio: 0.72,
};
