import { applyBrushStrokes } from '../core/brush';
import { mixColors, parseHex, parseRamp, sampleRamp, WHITE, withAlpha } from '../core/color';
import { createProfile, getEllipseDistance } from '../core/geometry';
import { clamp, sampleGaussian, smoothstep } from '../core/math';
import { PALETTES, type Palette } from '../core/palette';
import { createContext, fillEllipse, PixelBuffer, shadeRegion, type Context } from '../core/raster';
import { paintStone, type StoneOptions } from '../terrain/stone';

const ICON_SIZE = 1024;
const CENTER = ICON_SIZE / 2;

const SKY = { ramp: parseRamp('#6f6f9c #c4909e #f2b09a #fdd3a0 #ffe4b2'), horizonY: 720 };
const SUN = {
  x: 512,
  y: 388,
  radius: 262,
  color: parseHex('#fff6dc'),
  haloWidth: 90,
  haloOpacity: 0.25,
};
const RIDGES = [
  {
    crest: '-300,640 -100,570 70,612 170,578 330,668 620,690 800,612 900,560 1040,630 1330,580',
    ramp: '#9a8cae #ecc0b0',
    roughness: 14,
    fadeHeight: 170,
  },
  {
    crest: '-300,660 0,690 240,752 560,790 820,738 1030,690 1330,670',
    ramp: '#5f7790 #b8b0ae',
    roughness: 9,
    fadeHeight: 190,
  },
  {
    crest: '-300,1000 0,884 260,800 512,772 780,806 1024,880 1330,1000',
    ramp: '#b9bd88 #7c9270 #5a6b52 #35493f',
    roughness: 3,
    fadeHeight: 270,
  },
].map(({ crest, ramp, roughness, fadeHeight }) => ({
  getCrest: createProfile(crest, { roughness }),
  ramp: parseRamp(ramp),
  fadeHeight,
}));
const GROUND_SHADOW = {
  x: 570,
  y: 858,
  radiusX: 330,
  radiusY: 52,
  color: parseHex('#263a38'),
  edges: [1.1, 0.6],
  opacity: 0.7,
} as const;

const STONE_PALETTE: Palette = {
  ...PALETTES.dawn,
  stone: parseRamp('#1c2638 #323f58 #565d7a #a5888a #f6cba6'),
};
/** From the bottom up. */
const STONES: readonly StoneOptions[] = [
  { x: 512, y: 772, radiusX: 282, radiusY: 116, tilt: 0.04, seed: 9, occlusion: 0.6 },
  { x: 492, y: 606, radiusX: 212, radiusY: 100, tilt: -0.16, seed: 10, occlusion: 0.6 },
  { x: 530, y: 466, radiusX: 164, radiusY: 76, tilt: 0.2, seed: 11, occlusion: 0.55 },
  { x: 500, y: 346, radiusX: 108, radiusY: 66, tilt: -0.2, seed: 12 },
];
const STONE_SHAPE = { planeCount: 60, roundness: 0.65, outlineWarp: 0.025, toneOffset: 0.05 };
/** `gap` separates the stones of the one-colour silhouette, in motif pixels. */
const SILHOUETTE = { gap: 22, radiusRatio: 0.8 };
const STROKE = { angle: -0.1, length: 130, thickness: 22 };
const CIRCLE_INSET = 2;

export function createIconContext(): Context {
  return createContext(ICON_SIZE, { top: 0, bottom: ICON_SIZE });
}

function scaleStone(stone: StoneOptions, scale: number): StoneOptions {
  return {
    ...stone,
    x: CENTER + (stone.x - CENTER) * scale,
    y: CENTER + (stone.y - CENTER) * scale,
    radiusX: stone.radiusX * scale,
    radiusY: stone.radiusY * scale,
    ...STONE_SHAPE,
  };
}

/** Paints the sunrise and the hills, scaled about the centre by `scale`. */
export function paintIconBackground(context: Context, scale: number): void {
  shadeRegion(context, {}, (column, row) => {
    const x = CENTER + (column - CENTER) / scale;
    const y = CENTER + (row - CENTER) / scale;
    const rimDistance = Math.hypot(x - SUN.x, y - SUN.y) - SUN.radius;
    const sunlight = Math.max(
      clamp(-rimDistance * scale),
      SUN.haloOpacity * sampleGaussian(rimDistance / SUN.haloWidth),
    );
    let color = mixColors(sampleRamp(SKY.ramp, y / SKY.horizonY), SUN.color, sunlight);
    for (const { getCrest, ramp, fadeHeight } of RIDGES) {
      const depth = y - getCrest(x);
      color = mixColors(color, sampleRamp(ramp, depth / fadeHeight), clamp(depth * scale));
    }
    const shadow = smoothstep(...GROUND_SHADOW.edges, getEllipseDistance(GROUND_SHADOW, x, y));
    return mixColors(color, GROUND_SHADOW.color, shadow * GROUND_SHADOW.opacity);
  });
  applyBrushStrokes(context, {
    length: STROKE.length * scale,
    thickness: STROKE.thickness * scale,
    tolerance: 22,
    jitter: 0.02,
    opacity: 0.6,
    getAngle: () => STROKE.angle,
  });
}

export function paintIconCairn(context: Context, scale: number): void {
  for (const stone of STONES) paintStone(context, STONE_PALETTE, scaleStone(stone, scale));
}

/** Paints the cairn in white, centred vertically, with a transparent gap below each stone. */
export function paintIconSilhouette(context: Context, scale: number): void {
  const top = Math.min(...STONES.map((stone) => stone.y - stone.radiusY));
  const bottom = Math.max(...STONES.map((stone) => stone.y + stone.radiusY));
  for (const stone of STONES) {
    const {
      x,
      y,
      radiusX,
      radiusY,
      tilt = 0,
    } = scaleStone({ ...stone, y: stone.y + CENTER - (top + bottom) / 2 }, scale);
    const pebble = {
      x,
      y,
      radiusX: radiusX * SILHOUETTE.radiusRatio,
      radiusY: radiusY * SILHOUETTE.radiusRatio,
      rotation: (tilt * radiusY) / radiusX,
    };
    const gap = SILHOUETTE.gap * scale;
    context.globalCompositeOperation = 'destination-out';
    fillEllipse(
      context,
      { ...pebble, radiusX: pebble.radiusX + gap, radiusY: pebble.radiusY + gap },
      WHITE,
    );
    context.globalCompositeOperation = 'source-over';
    fillEllipse(context, pebble, WHITE);
  }
}

/** Returns a copy of `icon` that is transparent outside the inscribed circle. */
export function cropToCircle(icon: Context): Context {
  const source = new PixelBuffer(icon);
  const context = createIconContext();
  shadeRegion(context, {}, (x, y) =>
    withAlpha(source.getColor(x, y), CENTER - CIRCLE_INSET - Math.hypot(x - CENTER, y - CENTER)),
  );
  return context;
}
