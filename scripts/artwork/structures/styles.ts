import { parseRamp } from '../core/color';
import type { BuildingStyle } from './building';
import { sampleBoards, sampleMasonry, samplePlaster } from './materials';

const SLATE = parseRamp('#252f42 #465269 #7f8490 #cbbfae');
const TERRACOTTA = parseRamp('#3a2f3e #75494a #b8765a #ecb684');

export const BARN: BuildingStyle = {
  ramp: parseRamp('#22262e #4c423e #8f7054 #d8b484'),
  roofRamp: SLATE,
  sampleTexture: sampleBoards,
  storeyHeight: 60,
  windowRatio: 0,
  lampRatio: 0,
};

export const STONE_HOUSE: BuildingStyle = {
  ramp: parseRamp('#2a3044 #64657a #b09c8c #f4dcb4'),
  roofRamp: SLATE,
  sampleTexture: sampleMasonry,
  storeyHeight: 50,
  windowRatio: 0.85,
  lampRatio: 0.2,
  hasTimberGable: true,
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
  roofRamp: parseRamp('#6a75a8 #b4b8dc #f6e6e2 #fff6e8'),
  sampleRoofTexture: samplePlaster,
  windowRatio: 1,
  lampRatio: 1,
};

/** Distant houses after sunset. */
export const TOWN_HOUSE: BuildingStyle = {
  ramp: parseRamp('#252242 #4e4068 #96687c #dc9c88'),
  roofRamp: parseRamp('#1c1a36 #3a2c4e #74425a #c0705e'),
  sampleTexture: samplePlaster,
  storeyHeight: 30,
  windowRatio: 0.9,
  lampRatio: 0.72,
};
