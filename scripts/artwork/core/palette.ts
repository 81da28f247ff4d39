import { mixColors, mixRamps, parseHex, parseRamp, type Color, type Ramp } from './color';
import type { Point3 } from './geometry';

export const LIGHTINGS = ['dawn', 'day', 'dusk', 'night'] as const;
export type Lighting = (typeof LIGHTINGS)[number];

/** `sky` runs from zenith to horizon and `flower` holds one colour per species. */
const RAMP_NAMES = [
  'sky',
  'cloud',
  'snow',
  'rock',
  'tree',
  'larch',
  'leaf',
  'grass',
  'path',
  'stone',
  'wood',
  'flower',
] as const;
const COLOR_NAMES = ['glow', 'haze', 'mist', 'water'] as const;

export type RampName = (typeof RAMP_NAMES)[number];
type ColorName = (typeof COLOR_NAMES)[number];

export interface Palette extends Record<RampName, Ramp>, Record<ColorName, Color> {
  /** Points at the light source: x right, y up, z away from the viewer. */
  light: Point3;
}

export const PALETTES: Record<Lighting, Palette> = {
  dawn: {
    light: { x: -0.88, y: 0.36, z: -0.2 },
    sky: parseRamp('#1d2f50 #30466c #4d5c86 #766d92 #c4949f #f4b99e #ffe2b0'),
    glow: parseHex('#ffe9b8'),
    cloud: parseRamp('#8e83a6 #d29fa6 #fbc6aa #ffe9c8'),
    snow: parseRamp('#6a75a8 #8f93c0 #f3b7a8 #ffe6cb'),
    rock: parseRamp('#424e7c #5e6591 #ac7f88 #e0a48e'),
    haze: parseHex('#65789c'),
    mist: parseHex('#e6c3bd'),
    tree: parseRamp('#111f2c #203641 #435c56 #a3a072'),
    larch: parseRamp('#22323a #4d5c4c #a09c60 #f0d48c'),
    leaf: parseRamp('#16282f #34504b #71835f #cfc088'),
    grass: parseRamp('#152530 #273d46 #475c57 #78846a #b7aa7e #f2cf9e'),
    path: parseRamp('#4d5068 #85788a #d2ac98 #fbdcb6'),
    stone: parseRamp('#2a3348 #565c7a #a8908f #f3cdb0'),
    wood: parseRamp('#1f2030 #463a44 #8a6a5c #dcb08a'),
    water: parseHex('#567aa2'),
    flower: parseRamp('#fbe9d6 #f0b0a4 #a79bd0'),
  },
  day: {
    light: { x: -0.76, y: 0.6, z: -0.16 },
    sky: parseRamp('#1c4462 #255575 #316786 #427a96 #7aabbb #b2d2d0 #eaeed8'),
    glow: parseHex('#f6f3d8'),
    cloud: parseRamp('#7ea6c0 #a6c4d4 #e2e8e2 #fffcf0'),
    snow: parseRamp('#648bb6 #8cadce #eaece2 #fffaea'),
    rock: parseRamp('#34567c #4c6f92 #9da3a2 #d8c8ac'),
    haze: parseHex('#5f92a8'),
    mist: parseHex('#cbe0dc'),
    tree: parseRamp('#11292f #214444 #476e56 #9cb276'),
    larch: parseRamp('#2c4438 #5f7444 #b0ad58 #eddc84'),
    leaf: parseRamp('#183634 #37604a #78995e #ccd68c'),
    grass: parseRamp('#1a3436 #33544a #5a7858 #8ba172 #bbc38a #e8e3ac'),
    path: parseRamp('#5d6b70 #98988a #dcc9a0 #f8ebc6'),
    stone: parseRamp('#334654 #62788a #aeaea0 #f0e6cc'),
    wood: parseRamp('#20282c #4a4540 #8c7458 #d8bc8c'),
    water: parseHex('#3c8c9a'),
    flower: parseRamp('#fffbee #f4d06a #9a9ad8'),
  },
  dusk: {
    light: { x: 0.9, y: 0.3, z: -0.2 },
    sky: parseRamp('#1b1c3f #342a57 #62396a #a05468 #df7c62 #f8a962 #ffd689'),
    glow: parseHex('#ffd98a'),
    cloud: parseRamp('#74466f #b85e6c #f6976a #ffd192'),
    snow: parseRamp('#5f5490 #856ba2 #f08e76 #ffcb8e'),
    rock: parseRamp('#35325f #4f4174 #a5566a #e2825e'),
    haze: parseHex('#62507f'),
    mist: parseHex('#d9908a'),
    tree: parseRamp('#0e142a #1b2740 #3e4850 #b88a52'),
    larch: parseRamp('#1e2034 #4a4444 #a87c48 #f7bc66'),
    leaf: parseRamp('#161a2c #333646 #75644a #d59c5a'),
    grass: parseRamp('#10172b #1e2b41 #3a4850 #6c6b54 #b39158 #f4ba70'),
    path: parseRamp('#413a58 #755670 #c9877a #fbc08e'),
    stone: parseRamp('#211f3a #4a3f62 #9c6a70 #f2aa7e'),
    wood: parseRamp('#17152a #3c2c3e #84544c #e09c68'),
    water: parseHex('#524c8c'),
    flower: parseRamp('#fbd6b4 #ee9470 #9a7cc0'),
  },
  night: {
    light: { x: -0.82, y: 0.48, z: -0.14 },
    sky: parseRamp('#060d20 #0a1730 #102444 #183658 #234b6c #32627e #4a7f90'),
    glow: parseHex('#6a9aac'),
    cloud: parseRamp('#1c3858 #2c4f70 #557f9a #9dbcc6'),
    snow: parseRamp('#2c4a76 #3f628e #8cb0c8 #d5e7ea'),
    rock: parseRamp('#152848 #20395c #3c5c7c #64869c'),
    haze: parseHex('#1f4262'),
    mist: parseHex('#4c7890'),
    tree: parseRamp('#040c18 #0a1c2c #173846 #457478'),
    larch: parseRamp('#0a1824 #1c3640 #3f6464 #7a9f94'),
    leaf: parseRamp('#06121e #112b38 #29525a #5a8a88'),
    grass: parseRamp('#050f1c #0b1e30 #153343 #254b58 #3f6c74 #719c9e'),
    path: parseRamp('#182a44 #2e4866 #62849c #a9c4cc'),
    stone: parseRamp('#0c1828 #243c56 #587a90 #b2cdd2'),
    wood: parseRamp('#081020 #1c2c42 #40586c #86a2ac'),
    water: parseHex('#153a56'),
    flower: parseRamp('#c8dfe2 #86aec0 #6a84b8'),
  },
};

/** Blends every colour of `start` toward `end` by `t`. `light` is taken from `start`. */
export function mixPalettes(start: Palette, end: Palette, t: number): Palette {
  const mixed = { ...start };
  for (const name of RAMP_NAMES) mixed[name] = mixRamps(start[name], end[name], t);
  for (const name of COLOR_NAMES) mixed[name] = mixColors(start[name], end[name], t);
  return mixed;
}

/** Blends every ramp toward `palette.haze` by `amount`, for objects at a distance. */
export function applyHaze(palette: Palette, amount: number): Palette {
  const hazed = { ...palette };
  for (const name of RAMP_NAMES) hazed[name] = mixRamps(palette[name], [palette.haze], amount);
  return hazed;
}
