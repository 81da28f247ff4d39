import { sampleRamp, withAlpha, type Color } from '../core/color';
import type { Ellipse, Point, Point3 } from '../core/geometry';
import { clamp, createRandom, getClampedItem, hashCell, lerp, smoothstep } from '../core/math';
import { createNoise, sampleFbm, sampleGrain, sampleVoronoi } from '../core/noise';
import type { Palette, RampName } from '../core/palette';
import { createContext, shadeRegion, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/scene-object';

const GOLDEN_ANGLE = 2.4;
const OUTLINE_WARP = { amplitude: 0.05, frequency: 1.6 };
const BED_THICKNESS = 15;
const FRACTURE = { width: 34, height: 62, displacement: 9, contrast: 0.1 };
/** In radii above the centre of the stone. */
export const FLAT_TOP_LEVEL = 0.42;

const sampleTufts = createNoise({ width: 16, height: 11, octaveCount: 2 });

/** From the bottom up, in units of the half width of the cairn. */
const CAIRN_STONES = [
  { offsetX: 0, radiusX: 1.05, radiusY: 0.44, tilt: 0.05 },
  { offsetX: -0.1, radiusX: 0.72, radiusY: 0.36, tilt: -0.16 },
  { offsetX: 0.07, radiusX: 0.72, radiusY: 0.2, tilt: 0.28 },
  { offsetX: -0.03, radiusX: 0.43, radiusY: 0.27, tilt: -0.1 },
  { offsetX: 0.05, radiusX: 0.25, radiusY: 0.22, tilt: 0.15 },
];

/** (x, y, z) is the unit normal, with y up and z toward the viewer. */
interface Plane extends Point3 {
  distance: number;
}

export interface StoneMaterial {
  rampName?: RampName;
  /** Covers the top with snow, turf or moss. */
  capRampName?: RampName;
  /** Lower values extend the cap further down. */
  capLevel?: number;
  capToneOffset?: number;
}

export interface StoneOptions extends Ellipse, StoneMaterial {
  seed: number;
  toneOffset?: number;
  /** The part below this level, in radii from the centre, is buried. */
  groundLevel?: number;
  /** Darkens the top, where another stone rests. */
  occlusion?: number;
  tilt?: number;
  planeCount?: number;
  /** Irregularity of the outline, in radii. */
  outlineWarp?: number;
  /** 0 is an angular block. Toward 1 the stone becomes an ellipsoid. */
  roundness?: number;
  /** Cuts the top off with a plane that leans toward the viewer by this angle, in radians. */
  flatTopAngle?: number;
  /** Adds joints at a fixed pixel size, for large rock faces. */
  isFractured?: boolean;
  /** Tone difference between horizontal beds of sedimentary rock. */
  beddingContrast?: number;
}

/** Returns the bounding planes of a random convex solid with a radius of about 1. */
function createPlanes({
  seed,
  planeCount = 26,
  roundness = 0,
  flatTopAngle,
}: StoneOptions): Plane[] {
  const random = createRandom(seed);
  const phase = random(0, 6);
  const planes = Array.from({ length: planeCount }, (_, index) => {
    const y = 1 - (2 * (index + random(0.1, 0.9))) / planeCount;
    const azimuth = phase + index * GOLDEN_ANGLE + random(-0.3, 0.3);
    const ringRadius = Math.sqrt(1 - y * y);
    return {
      x: Math.cos(azimuth) * ringRadius,
      y,
      z: Math.sin(azimuth) * ringRadius,
      distance: lerp(random(0.76, 0.98), 0.9, roundness),
    };
  });
  if (flatTopAngle === undefined) return planes;
  return [
    ...planes,
    { x: 0.03, y: Math.cos(flatTopAngle), z: Math.sin(flatTopAngle), distance: FLAT_TOP_LEVEL },
  ];
}

/** Intersects the view ray through (u, v) with the solid. The ray misses if `front` <= `back`. */
function castRay(
  planes: readonly Plane[],
  u: number,
  v: number,
): { front: number; back: number; face: Plane } {
  const hit = { front: Infinity, back: -Infinity, face: getClampedItem(planes, 0) };
  for (const plane of planes) {
    const z = (plane.distance - plane.x * u - plane.y * v) / plane.z;
    if (plane.z < 0) {
      hit.back = Math.max(hit.back, z);
    } else if (z < hit.front) {
      hit.front = z;
      hit.face = plane;
    }
  }
  return hit;
}

/** `offset` is the position of the pixel relative to the centre of `stone`. */
function shadeStone(
  palette: Palette,
  stone: StoneOptions,
  planes: readonly Plane[],
  offset: Point,
): Color | null {
  const { radiusX, radiusY, capRampName, rampName = 'stone', capLevel = 0.72 } = stone;
  const { toneOffset = 0, groundLevel = -2, occlusion = 0, tilt = 0 } = stone;
  const { frequency } = OUTLINE_WARP;
  const amplitude = stone.outlineWarp ?? OUTLINE_WARP.amplitude;
  const phase = stone.seed % 1000;
  const fracture = stone.isFractured
    ? sampleVoronoi(offset.x / FRACTURE.width + phase, offset.y / FRACTURE.height).cellValue - 0.5
    : 0;
  let u = (offset.x + fracture * FRACTURE.displacement) / radiusX;
  let v = -offset.y / radiusY + u * tilt;
  u += amplitude * sampleFbm(u * frequency + phase, v * frequency, 3);
  v += amplitude * sampleFbm(u * frequency, v * frequency + phase, 3);
  const { front, back, face } = castRay(planes, u, v);
  const elevation = v - groundLevel + front * 0.22;
  const alpha = clamp((front - back) * radiusY * 0.2) * clamp(elevation * radiusY);
  if (alpha === 0) return null;

  const diffuse = face.x * palette.light.x * 0.9 + face.y * 0.65 + face.z * 0.1;
  const mottle =
    sampleFbm(u * 2 + phase, (v + u * 0.4) * 4, 3) + sampleGrain(offset.x, offset.y) * 0.25;
  const openTone =
    0.38 +
    diffuse * 0.3 +
    smoothstep(0.1, 0.25, diffuse) * 0.22 +
    smoothstep(0.1, 0.25, mottle) * 0.06;
  const contactShadow = smoothstep(0.35, 0.6, v - 0.5 * (u + palette.light.x * 0.25) ** 2);
  const bedding =
    (hashCell((stone.y + offset.y - front * BED_THICKNESS) / BED_THICKNESS, 0) - 0.5) *
    (stone.beddingContrast ?? 0);
  const tone =
    (openTone + toneOffset + bedding + fracture * FRACTURE.contrast) *
    (1 - occlusion * contactShadow);
  if (capRampName) {
    const tuft = sampleTufts(offset.x + phase, offset.y);
    if (v + mottle * 0.2 + face.y * 0.5 + tuft * 0.12 > capLevel) {
      const roundedTone = 0.5 + u * palette.light.x * 0.3 + v * 0.2 + toneOffset;
      return withAlpha(
        sampleRamp(
          palette[capRampName],
          lerp(tone, roundedTone, 0.6) + tuft * 0.1 + (stone.capToneOffset ?? 0),
        ),
        alpha,
      );
    }
  }
  return withAlpha(
    sampleRamp(palette[rampName], tone - 0.16 * smoothstep(0.45, 0, elevation)),
    alpha,
  );
}

/** Ray-casts a convex stone centred on (x, y). */
export function paintStone(context: Context, palette: Palette, stone: StoneOptions): void {
  const planes = createPlanes(stone);
  const width = Math.ceil(stone.radiusX * 2.8);
  const height = Math.ceil(stone.radiusY * 3);
  const sprite = createContext(width, { top: 0, bottom: height });
  shadeRegion(sprite, {}, (x, y) =>
    shadeStone(palette, stone, planes, { x: x - width / 2, y: y - height / 2 }),
  );
  context.drawImage(
    sprite.canvas,
    Math.round(stone.x - width / 2),
    Math.round(stone.y - height / 2),
  );
}

interface BoulderOptions
  extends Placement, StoneMaterial, Pick<StoneOptions, 'flatTopAngle' | 'isFractured'> {
  /** Vertical radius divided by horizontal radius. */
  aspect?: number;
}

/** A half-buried stone. */
export function createBoulder(options: BoulderOptions): SceneObject {
  const { x, y, height, aspect = 0.8 } = options;
  const radiusY = height * 0.8;
  const radiusX = radiusY / aspect;
  const stone = {
    ...options,
    y: y - radiusY * 0.35,
    radiusX,
    radiusY,
    seed: getSeed(options),
    groundLevel: -0.22,
    planeCount: height > 50 ? 38 : 24,
  };
  return {
    x,
    y,
    height: height * 1.3,
    halfWidth: radiusX,
    paint: (context, palette) => paintStone(context, palette, stone),
  };
}

/** A stack of five uneven stones. */
export function createCairn({ x, y, height, seed = 9 }: Placement): SceneObject {
  const halfWidth = height / 2;
  const paint = (context: Context, palette: Palette): void => {
    let baseY = y + halfWidth * 0.1;
    CAIRN_STONES.forEach((stone, level) => {
      const radiusY = stone.radiusY * halfWidth;
      paintStone(context, palette, {
        x: x + stone.offsetX * halfWidth,
        y: baseY - radiusY * 0.76,
        radiusX: stone.radiusX * halfWidth,
        radiusY,
        tilt: stone.tilt,
        occlusion: level < CAIRN_STONES.length - 1 ? 0.6 : 0,
        seed: seed + level,
        toneOffset: level % 2 ? 0.06 : 0.14,
        planeCount: 34,
      });
      baseY -= radiusY * 1.4;
    });
  };
  return { x, y, height, halfWidth, paint };
}
