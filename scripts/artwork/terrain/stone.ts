import { sampleRamp, withAlpha, type Color } from '../core/color';
import type { Ellipse, Point, Point3 } from '../core/geometry';
import {
  centerOnZero,
  clamp,
  createRandom,
  getClampedItem,
  GOLDEN_ANGLE,
  hashCell,
  lerp,
  smoothstep,
} from '../core/math';
import { createNoise, sampleFbm, sampleGrain, sampleVoronoi } from '../core/noise';
import type { Palette, RampName } from '../core/palette';
import { createContext, shadeRegion, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/sceneObject';

const OUTLINE_WARP = { amplitude: 0.05, frequency: 1.6 };
const BED_THICKNESS = 15;
const FRACTURE = { width: 34, height: 62, displacement: 9, contrast: 0.1 };
/** In radii above the centre of the stone. */
export const FLAT_TOP_LEVEL = 0.42;
const PLANE = {
  phaseRange: [0, 6],
  latitudeRange: [0.1, 0.9],
  azimuthRange: [-0.3, 0.3],
  distanceRange: [0.76, 0.98],
  roundDistance: 0.9,
  flatTopTilt: 0.03,
} as const;
const NOISE_PHASE_COUNT = 1000;
const OCTAVE_COUNT = 3;
/** Tilts the ground toward the viewer, which curves the foot of a stone. */
const GROUND_TILT = 0.22;
const EDGE_SHARPNESS = 0.2;
const MOTTLE = { frequencyU: 2, slant: 0.4, frequencyV: 4, grainGain: 0.25 };
const DIFFUSE = { sideGain: 0.9, topGain: 0.65, frontGain: 0.1 };
const TONE = {
  base: 0.38,
  diffuseGain: 0.3,
  sunlightEdges: [0.1, 0.25],
  sunlightGain: 0.22,
  mottleEdges: [0.1, 0.25],
  mottleGain: 0.06,
} as const;
const CONTACT_SHADOW = { offset: 0.25, edges: [0.35, 0.6], curvature: 0.5 } as const;
const CAP_LEVEL = { mottleGain: 0.2, flatnessGain: 0.5, tuftGain: 0.12 };
const CAP_TONE = {
  base: 0.5,
  sideLightGain: 0.3,
  topLightGain: 0.2,
  roundness: 0.6,
  tuftGain: 0.1,
};
const FOOT_SHADOW = { darkness: 0.16, edges: [0.45, 0] } as const;
const SPRITE = { widthRatio: 2.8, heightRatio: 3 };
const BOULDER = {
  radiusRatio: 0.8,
  centerElevation: 0.35,
  largeHeight: 50,
  largePlaneCount: 38,
  planeCount: 24,
  shadowHeightRatio: 1.3,
};
const CAIRN = {
  burialDepth: 0.1,
  centerElevation: 0.76,
  occlusion: 0.6,
  oddToneOffset: 0.06,
  evenToneOffset: 0.14,
  levelSpacing: 1.4,
};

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
  const phase = random(...PLANE.phaseRange);
  const planes = Array.from({ length: planeCount }, (_, index) => {
    const y = 1 - (2 * (index + random(...PLANE.latitudeRange))) / planeCount;
    const azimuth = phase + index * GOLDEN_ANGLE + random(...PLANE.azimuthRange);
    const ringRadius = Math.sqrt(1 - y * y);
    return {
      x: Math.cos(azimuth) * ringRadius,
      y,
      z: Math.sin(azimuth) * ringRadius,
      distance: lerp(random(...PLANE.distanceRange), PLANE.roundDistance, roundness),
    };
  });
  if (flatTopAngle === undefined) return planes;
  return [
    ...planes,
    {
      x: PLANE.flatTopTilt,
      y: Math.cos(flatTopAngle),
      z: Math.sin(flatTopAngle),
      distance: FLAT_TOP_LEVEL,
    },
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

/** The visible point of a stone at one pixel. */
interface Surface {
  /** The pixel, relative to the centre of the stone. */
  offset: Point;
  /** (u, v, front) is the position on the solid in radii, with v up. */
  u: number;
  v: number;
  front: number;
  face: Plane;
  /** Height above the ground, in radii. */
  elevation: number;
  fracture: number;
  mottle: number;
  alpha: number;
}

function getNoisePhase(stone: StoneOptions): number {
  return stone.seed % NOISE_PHASE_COUNT;
}

/** Returns null if the pixel at `offset` misses `stone` or shows its buried part. */
function findSurface(stone: StoneOptions, planes: readonly Plane[], offset: Point): Surface | null {
  const { radiusX, radiusY, groundLevel = -2, tilt = 0 } = stone;
  const { frequency } = OUTLINE_WARP;
  const amplitude = stone.outlineWarp ?? OUTLINE_WARP.amplitude;
  const phase = getNoisePhase(stone);
  const fracture = stone.isFractured
    ? centerOnZero(
        sampleVoronoi(offset.x / FRACTURE.width + phase, offset.y / FRACTURE.height).cellValue,
      )
    : 0;
  let u = (offset.x + fracture * FRACTURE.displacement) / radiusX;
  let v = -offset.y / radiusY + u * tilt;
  u += amplitude * sampleFbm(u * frequency + phase, v * frequency, OCTAVE_COUNT);
  v += amplitude * sampleFbm(u * frequency, v * frequency + phase, OCTAVE_COUNT);
  const { front, back, face } = castRay(planes, u, v);
  const elevation = v - groundLevel + front * GROUND_TILT;
  const alpha = clamp((front - back) * radiusY * EDGE_SHARPNESS) * clamp(elevation * radiusY);
  if (alpha === 0) return null;

  const mottleU = u * MOTTLE.frequencyU + phase;
  const mottleV = (v + u * MOTTLE.slant) * MOTTLE.frequencyV;
  const mottle =
    sampleFbm(mottleU, mottleV, OCTAVE_COUNT) + sampleGrain(offset.x, offset.y) * MOTTLE.grainGain;
  return { offset, u, v, front, face, elevation, fracture, mottle, alpha };
}

function getSurfaceTone(light: Point3, stone: StoneOptions, surface: Surface): number {
  const { toneOffset = 0, occlusion = 0, beddingContrast = 0 } = stone;
  const { offset, u, v, front, face, fracture, mottle } = surface;
  const diffuse =
    face.x * light.x * DIFFUSE.sideGain + face.y * DIFFUSE.topGain + face.z * DIFFUSE.frontGain;
  const openTone =
    TONE.base +
    diffuse * TONE.diffuseGain +
    smoothstep(...TONE.sunlightEdges, diffuse) * TONE.sunlightGain +
    smoothstep(...TONE.mottleEdges, mottle) * TONE.mottleGain;
  const shadowU = u + light.x * CONTACT_SHADOW.offset;
  const contactShadow = smoothstep(
    ...CONTACT_SHADOW.edges,
    v - CONTACT_SHADOW.curvature * shadowU ** 2,
  );
  const bed = (stone.y + offset.y - front * BED_THICKNESS) / BED_THICKNESS;
  const bedding = centerOnZero(hashCell(bed, 0)) * beddingContrast;
  return (
    (openTone + toneOffset + bedding + fracture * FRACTURE.contrast) *
    (1 - occlusion * contactShadow)
  );
}

function getSurfaceColor(palette: Palette, stone: StoneOptions, surface: Surface): Color {
  const { rampName = 'stone', toneOffset = 0 } = stone;
  const { capRampName, capLevel = 0.72, capToneOffset = 0 } = stone;
  const { offset, u, v, face, elevation, mottle } = surface;
  const tone = getSurfaceTone(palette.light, stone, surface);
  if (capRampName) {
    const tuft = sampleTufts(offset.x + getNoisePhase(stone), offset.y);
    const level =
      v +
      mottle * CAP_LEVEL.mottleGain +
      face.y * CAP_LEVEL.flatnessGain +
      tuft * CAP_LEVEL.tuftGain;
    if (level > capLevel) {
      const roundedTone =
        CAP_TONE.base +
        u * palette.light.x * CAP_TONE.sideLightGain +
        v * CAP_TONE.topLightGain +
        toneOffset;
      const capTone = lerp(tone, roundedTone, CAP_TONE.roundness) + tuft * CAP_TONE.tuftGain;
      return sampleRamp(palette[capRampName], capTone + capToneOffset);
    }
  }
  const footShadow = FOOT_SHADOW.darkness * smoothstep(...FOOT_SHADOW.edges, elevation);
  return sampleRamp(palette[rampName], tone - footShadow);
}

/** Ray-casts a convex stone centred on (x, y). */
export function paintStone(context: Context, palette: Palette, stone: StoneOptions): void {
  const planes = createPlanes(stone);
  const width = Math.ceil(stone.radiusX * SPRITE.widthRatio);
  const height = Math.ceil(stone.radiusY * SPRITE.heightRatio);
  const sprite = createContext(width, { top: 0, bottom: height });
  shadeRegion(sprite, {}, (x, y) => {
    const surface = findSurface(stone, planes, { x: x - width / 2, y: y - height / 2 });
    return surface && withAlpha(getSurfaceColor(palette, stone, surface), surface.alpha);
  });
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
  const radiusY = height * BOULDER.radiusRatio;
  const radiusX = radiusY / aspect;
  const stone = {
    ...options,
    y: y - radiusY * BOULDER.centerElevation,
    radiusX,
    radiusY,
    seed: getSeed(options),
    groundLevel: -0.22,
    planeCount: height > BOULDER.largeHeight ? BOULDER.largePlaneCount : BOULDER.planeCount,
  };
  return {
    x,
    y,
    height: height * BOULDER.shadowHeightRatio,
    halfWidth: radiusX,
    paint: (context, palette) => paintStone(context, palette, stone),
  };
}

/** A stack of five uneven stones. */
export function createCairn({ x, y, height, seed = 9 }: Placement): SceneObject {
  const halfWidth = height / 2;
  const paint = (context: Context, palette: Palette): void => {
    let baseY = y + halfWidth * CAIRN.burialDepth;
    CAIRN_STONES.forEach((stone, level) => {
      const radiusY = stone.radiusY * halfWidth;
      paintStone(context, palette, {
        x: x + stone.offsetX * halfWidth,
        y: baseY - radiusY * CAIRN.centerElevation,
        radiusX: stone.radiusX * halfWidth,
        radiusY,
        tilt: stone.tilt,
        occlusion: level < CAIRN_STONES.length - 1 ? CAIRN.occlusion : 0,
        seed: seed + level,
        toneOffset: level % 2 ? CAIRN.oddToneOffset : CAIRN.evenToneOffset,
        planeCount: 34,
      });
      baseY -= radiusY * CAIRN.levelSpacing;
    });
  };
  return { x, y, height, halfWidth, paint };
}
