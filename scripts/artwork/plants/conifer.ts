import { sampleRamp, withAlpha, type Ramp } from '../core/color';
import type { Point, Profile, RowRange } from '../core/geometry';
import { clamp, createRandom, generateSeed, lerp, type Random } from '../core/math';
import { createNoise } from '../core/noise';
import { applyHaze, type Palette } from '../core/palette';
import { fillPolygon, shadeRegion, type Context } from '../core/raster';
import {
  getSeed,
  scatterObjects,
  type ClusterOptions,
  type Placement,
  type SceneObject,
} from '../core/sceneObject';

/** Tree heights in pixels above which each level of detail is painted. */
const DETAIL_HEIGHT = { highlights: 40, innerBoughs: 70, sprigs: 300 };
const LARCH_TONE_OFFSET = 0.2;
const BOUGH = {
  droop: 1.9,
  tipLift: 1.05,
  tipExponent: 2.6,
  reachRange: [0.68, 1.16],
  sagRange: [0.3, 0.5],
  sagJitterRange: [0.75, 1.25],
  thicknessRange: [0.4, 1.2],
  smallTreeThickness: 1.1,
  baseExposure: 0.48,
  exposureRange: [-0.3, 0.3],
  minSagRatio: 0.25,
  exposureGain: 0.24,
  smallTreeExposureGain: 0.4,
} as const;
const FRINGE = {
  toothCountRange: [2, 26],
  tipExponent: 2.4,
  baseDepth: 0.6,
  depthGain: 0.8,
  bumpRange: [0, 0.16],
  notchRange: [0.35, 0.7],
  toothSlant: 0.16,
  toothRange: [0.75, 1.4],
  toothWidth: 4.5,
} as const;
const SPRIG = {
  spacing: 7,
  positionRange: [0.15, 0.9],
  offsetYRange: [-0.1, 0.35],
  toneRange: [0.05, 0.25],
  exposureGain: 0.62,
  reachRange: [9, 26],
  sagRange: [3, 15],
  thicknessRange: [3, 7],
} as const;
const CROWN = {
  toneRange: [0.08, 0.3],
  radiusRange: [0.17, 0.26],
  smallTreeHeight: 130,
  smallTreeSpread: 1.25,
  leanRange: [-0.025, 0.025],
  heightRange: [0.84, 0.92],
} as const;
const TIER = {
  densityRange: [0.8, 1.05],
  baseCount: 2,
  countRange: [4, 28],
  centerOffset: 0.4,
  radiusExponent: 0.98,
  topOffset: 0.8,
  offsetRange: [-0.35, 0.35],
  innerSpan: 0.62,
  frontSpanRange: [-0.35, 0.35],
} as const;
const TRUNK = { minHalfWidth: 0.7, halfWidthRatio: 0.012, heightRatio: 1.04, tone: 0.06 };
const CORE = { radiusRatio: 0.42, elevationRatio: 0.14, toneGain: 0.8 };
const HIGHLIGHT = {
  offsetX: 0.2,
  offsetY: 0.34,
  reachRatio: 0.8,
  sagRatio: 0.6,
  thicknessRatio: 0.45,
  toneOffset: 0.06,
  exposureGainRange: [0.7, 0.48],
} as const;
const HALF_WIDTH_RATIO = 0.19;
const FOREST_RIDGE = {
  groundTone: 0.28,
  firstDepth: 2,
  rowSpacing: 0.42,
  overscan: 10,
  spacingRange: [0.14, 0.5],
  rowJitter: 0.4,
  heightRange: [0.7, 1.25],
  heightVariation: 0.35,
  seedLimit: 1e6,
  toneVariation: 0.25,
} as const;

const sampleStandVariation = createNoise({ width: 130, height: 45, octaveCount: 2 });

interface Conifer extends Placement {
  isLarch?: boolean;
  hasTrunk?: boolean;
  /** Multiplies the radius of the crown. */
  spread?: number;
}

interface Bough extends Point {
  /** Signed horizontal length. */
  reach: number;
  sag: number;
  thickness: number;
  tone: number;
}

interface Crown extends Point {
  /** The height of the whole tree. */
  height: number;
  radius: number;
  lean: number;
  tone: number;
  tierCount: number;
  tierHeight: number;
  ramp: Ramp;
}

function getBoughPoint({ x, y, reach, sag }: Bough, t: number): Point {
  return {
    x: x + reach * t,
    y: y + sag * (BOUGH.droop * t - BOUGH.tipLift * t ** BOUGH.tipExponent),
  };
}

/** Fills a sagging top edge with an upturned tip above a serrated lower edge. */
function paintBough(context: Context, ramp: Ramp, bough: Bough, random: Random): void {
  const { reach, thickness, tone } = bough;
  const toothCount = clamp(
    Math.round(Math.abs(reach) / FRINGE.toothWidth),
    ...FRINGE.toothCountRange,
  );
  const upper: Point[] = [];
  const lower: Point[] = [];
  for (let index = 0; index <= toothCount; index++) {
    const t = index / toothCount;
    const { x, y } = getBoughPoint(bough, t);
    const fringe =
      thickness * (1 - t ** FRINGE.tipExponent) * (FRINGE.baseDepth + FRINGE.depthGain * t);
    upper.push({ x, y: y - random(...FRINGE.bumpRange) * fringe });
    lower.push(
      { x: x - reach / toothCount / 2, y: y + fringe * random(...FRINGE.notchRange) },
      {
        x: x + Math.sign(reach) * fringe * FRINGE.toothSlant,
        y: y + fringe * random(...FRINGE.toothRange),
      },
    );
  }
  fillPolygon(context, [...upper, ...lower.reverse()], sampleRamp(ramp, tone));
}

function paintSprigs(
  context: Context,
  ramp: Ramp,
  bough: Bough,
  exposure: number,
  random: Random,
): void {
  for (let index = 0; index < Math.abs(bough.reach) / SPRIG.spacing; index++) {
    const t = random(...SPRIG.positionRange);
    const { x, y } = getBoughPoint(bough, t);
    const sprig = {
      x,
      y: y + bough.thickness * random(...SPRIG.offsetYRange),
      tone: bough.tone + random(...SPRIG.toneRange) + exposure * t * SPRIG.exposureGain,
      reach: Math.sign(bough.reach) * random(...SPRIG.reachRange),
      sag: random(...SPRIG.sagRange),
      thickness: random(...SPRIG.thicknessRange),
    };
    paintBough(context, ramp, sprig, random);
  }
}

function createCrown(palette: Palette, tree: Conifer, random: Random): Crown {
  const { x, y, height, isLarch, spread = 1, toneOffset = 0 } = tree;
  const ramp = isLarch ? palette.larch : palette.tree;
  const tone = random(...CROWN.toneRange) + toneOffset + (isLarch ? LARCH_TONE_OFFSET : 0);
  const radius =
    spread *
    height *
    random(...CROWN.radiusRange) *
    (height < CROWN.smallTreeHeight ? CROWN.smallTreeSpread : 1);
  const lean = height * random(...CROWN.leanRange);
  const crownHeight = height * random(...CROWN.heightRange);
  const tierCount = Math.round(
    clamp(Math.sqrt(height) * random(...TIER.densityRange) + TIER.baseCount, ...TIER.countRange),
  );
  return { x, y, height, radius, lean, tone, tierCount, tierHeight: crownHeight / tierCount, ramp };
}

/** Returns the lit top of `bough`. `t` runs from 0 at the tip of the crown to 1 at its base. */
function createHighlight(bough: Bough, exposure: number, t: number): Bough {
  const { reach, sag, thickness, tone } = bough;
  return {
    x: bough.x + reach * HIGHLIGHT.offsetX,
    y: bough.y + sag * HIGHLIGHT.offsetY,
    reach: reach * HIGHLIGHT.reachRatio,
    sag: sag * HIGHLIGHT.sagRatio,
    thickness: thickness * HIGHLIGHT.thicknessRatio,
    tone: tone + HIGHLIGHT.toneOffset + exposure * lerp(...HIGHLIGHT.exposureGainRange, t),
  };
}

/** Paints one whorl of boughs. `tier` counts from 1 at the tip of `crown`. */
function paintTier(
  context: Context,
  palette: Palette,
  crown: Crown,
  tier: number,
  random: Random,
): void {
  const { x, y, height, radius, lean, tone, tierCount, tierHeight, ramp } = crown;
  const hasInnerBoughs = height > DETAIL_HEIGHT.innerBoughs;
  const hasHighlights = height > DETAIL_HEIGHT.highlights;
  const exposureGain = hasHighlights ? BOUGH.exposureGain : BOUGH.smallTreeExposureGain;
  const t = (tier - TIER.centerOffset) / tierCount;
  const tierRadius = radius * t ** TIER.radiusExponent;
  const innerSpans = hasInnerBoughs
    ? [-TIER.innerSpan, TIER.innerSpan, random(...TIER.frontSpanRange)]
    : [];
  for (const span of [-1, 1, ...innerSpans]) {
    const reach = span * tierRadius * random(...BOUGH.reachRange);
    const sag =
      tierRadius * lerp(...BOUGH.sagRange, t) * random(...BOUGH.sagJitterRange) +
      tierHeight * BOUGH.minSagRatio;
    const thickness =
      tierHeight *
      lerp(...BOUGH.thicknessRange, t) *
      (hasInnerBoughs ? 1 : BOUGH.smallTreeThickness);
    const bough = {
      x: x + lean * (1 - t),
      y: y - height + tierHeight * (tier - TIER.topOffset + random(...TIER.offsetRange)),
      reach,
      sag,
      thickness,
      tone,
    };
    const exposure = clamp(
      BOUGH.baseExposure + (span * Math.sign(palette.light.x)) / 2 + random(...BOUGH.exposureRange),
    );
    paintBough(context, ramp, { ...bough, tone: tone + exposure * exposureGain }, random);
    if (!hasHighlights) continue;
    paintBough(context, ramp, createHighlight(bough, exposure, t), random);
    if (height > DETAIL_HEIGHT.sprigs) paintSprigs(context, ramp, bough, exposure, random);
  }
}

export function paintConifer(context: Context, palette: Palette, tree: Conifer): void {
  const { x, y, height, hasTrunk = true } = tree;
  const random = createRandom(getSeed(tree));
  const crown = createCrown(palette, tree, random);
  const { radius, lean, tone, ramp } = crown;
  const createCone = (halfWidth: number, baseY: number, tipY: number): Point[] => [
    { x: x - halfWidth, y: baseY },
    { x: x + lean, y: tipY },
    { x: x + halfWidth, y: baseY },
  ];
  const trunk = createCone(
    Math.max(TRUNK.minHalfWidth, height * TRUNK.halfWidthRatio),
    y,
    y - height * TRUNK.heightRatio,
  );
  const core = createCone(radius * CORE.radiusRatio, y - height * CORE.elevationRatio, y - height);
  if (hasTrunk) fillPolygon(context, trunk, sampleRamp(palette.tree, TRUNK.tone));
  fillPolygon(context, core, sampleRamp(ramp, tone * CORE.toneGain));
  for (let tier = crown.tierCount; tier >= 1; tier--) {
    paintTier(context, palette, crown, tier, random);
  }
}

export function createConifer(tree: Conifer): SceneObject {
  return {
    ...tree,
    halfWidth: tree.height * HALF_WIDTH_RATIO,
    paint: (context, palette) => paintConifer(context, palette, tree),
  };
}

/** Scatters spruces, of which the fraction `larchRatio` is replaced by golden larches. */
export function scatterConifers(cluster: ClusterOptions & { larchRatio?: number }): SceneObject[] {
  const { larchRatio = 0.14 } = cluster;
  return scatterObjects(
    (placement, variant) => createConifer({ ...placement, isLarch: variant < larchRatio }),
    cluster,
  );
}

interface ForestRidge extends RowRange {
  getCrest: Profile;
  treeHeight: number;
  haze: number;
  seed: number;
}

/** Paints a distant ridge that is fully covered by trees. */
export function paintForestRidge(context: Context, palette: Palette, ridge: ForestRidge): void {
  const { getCrest, top, bottom, treeHeight } = ridge;
  const random = createRandom(ridge.seed);
  const hazedPalette = applyHaze(palette, ridge.haze);
  const baseColor = sampleRamp(hazedPalette.tree, FOREST_RIDGE.groundTone);
  shadeRegion(context, { top, bottom }, (x, y) => withAlpha(baseColor, y - getCrest(x)));
  for (
    let depth = FOREST_RIDGE.firstDepth;
    depth < bottom - top;
    depth += treeHeight * FOREST_RIDGE.rowSpacing
  ) {
    for (
      let x = -FOREST_RIDGE.overscan;
      x < context.canvas.width + FOREST_RIDGE.overscan;
      x += treeHeight * random(...FOREST_RIDGE.spacingRange)
    ) {
      const y = getCrest(x) + depth + random(0, treeHeight * FOREST_RIDGE.rowJitter);
      if (y >= bottom) continue;
      const variation = sampleStandVariation(x, y);
      const height =
        treeHeight *
        (random(...FOREST_RIDGE.heightRange) + variation * FOREST_RIDGE.heightVariation);
      paintConifer(context, hazedPalette, {
        x,
        y,
        height,
        seed: generateSeed(random, FOREST_RIDGE.seedLimit),
        toneOffset: variation * FOREST_RIDGE.toneVariation,
      });
    }
  }
}
