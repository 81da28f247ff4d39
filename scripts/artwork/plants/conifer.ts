import { sampleRamp, withAlpha, type Ramp } from '../core/color';
import type { Point, Profile, RowRange } from '../core/geometry';
import { clamp, createRandom, lerp, type Random } from '../core/math';
import { createNoise } from '../core/noise';
import { applyHaze, type Palette } from '../core/palette';
import { fillPolygon, shadeRegion, type Context } from '../core/raster';
import {
  getSeed,
  scatterObjects,
  type ClusterOptions,
  type Placement,
  type SceneObject,
} from '../core/scene-object';

/** Tree heights in pixels above which each level of detail is painted. */
const DETAIL_HEIGHT = { highlights: 40, innerBoughs: 70, sprigs: 300 };
const LARCH_TONE_OFFSET = 0.2;
const TOOTH_WIDTH = 4.5;
const SPRIG_SPACING = 7;

const sampleStandVariation = createNoise({ width: 130, height: 45, octaveCount: 2 });

export interface Conifer extends Placement {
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

function getBoughPoint({ x, y, reach, sag }: Bough, t: number): Point {
  return { x: x + reach * t, y: y + sag * (1.9 * t - 1.05 * t ** 2.6) };
}

/** Fills a sagging top edge with an upturned tip above a serrated lower edge. */
function paintBough(context: Context, ramp: Ramp, bough: Bough, random: Random): void {
  const { reach, thickness, tone } = bough;
  const toothCount = clamp(Math.round(Math.abs(reach) / TOOTH_WIDTH), 2, 26);
  const upper: Point[] = [];
  const lower: Point[] = [];
  for (let index = 0; index <= toothCount; index++) {
    const t = index / toothCount;
    const { x, y } = getBoughPoint(bough, t);
    const fringe = thickness * (1 - t ** 2.4) * (0.6 + 0.8 * t);
    upper.push({ x, y: y - random(0, 0.16) * fringe });
    lower.push(
      { x: x - reach / toothCount / 2, y: y + fringe * random(0.35, 0.7) },
      { x: x + Math.sign(reach) * fringe * 0.16, y: y + fringe * random(0.75, 1.4) },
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
  for (let index = 0; index < Math.abs(bough.reach) / SPRIG_SPACING; index++) {
    const t = random(0.15, 0.9);
    const { x, y } = getBoughPoint(bough, t);
    const sprig = {
      x,
      y: y + bough.thickness * random(-0.1, 0.35),
      tone: bough.tone + random(0.05, 0.25) + exposure * t * 0.62,
      reach: Math.sign(bough.reach) * random(9, 26),
      sag: random(3, 15),
      thickness: random(3, 7),
    };
    paintBough(context, ramp, sprig, random);
  }
}

export function paintConifer(context: Context, palette: Palette, tree: Conifer): void {
  const { x, y, height, isLarch, hasTrunk = true, spread = 1, toneOffset = 0 } = tree;
  const random = createRandom(getSeed(tree));
  const ramp = isLarch ? palette.larch : palette.tree;
  const tone = random(0.08, 0.3) + toneOffset + (isLarch ? LARCH_TONE_OFFSET : 0);
  const radius = spread * height * random(0.17, 0.26) * (height < 130 ? 1.25 : 1);
  const lean = height * random(-0.025, 0.025);
  const crownHeight = height * random(0.84, 0.92);
  const tierCount = Math.round(clamp(Math.sqrt(height) * random(0.8, 1.05) + 2, 4, 28));
  const tierHeight = crownHeight / tierCount;
  const createCone = (halfWidth: number, baseY: number, tipY: number): Point[] => [
    { x: x - halfWidth, y: baseY },
    { x: x + lean, y: tipY },
    { x: x + halfWidth, y: baseY },
  ];
  const trunk = createCone(Math.max(0.7, height * 0.012), y, y - height * 1.04);
  const core = createCone(radius * 0.42, y - height * 0.14, y - height);
  if (hasTrunk) fillPolygon(context, trunk, sampleRamp(palette.tree, 0.06));
  fillPolygon(context, core, sampleRamp(ramp, tone * 0.8));

  const hasInnerBoughs = height > DETAIL_HEIGHT.innerBoughs;
  const hasHighlights = height > DETAIL_HEIGHT.highlights;
  for (let tier = tierCount; tier >= 1; tier--) {
    const t = (tier - 0.4) / tierCount;
    const tierRadius = radius * t ** 0.98;
    for (const span of hasInnerBoughs ? [-1, 1, -0.62, 0.62, random(-0.35, 0.35)] : [-1, 1]) {
      const reach = span * tierRadius * random(0.68, 1.16);
      const sag = tierRadius * lerp(0.3, 0.5, t) * random(0.75, 1.25) + tierHeight / 4;
      const thickness = tierHeight * lerp(0.4, 1.2, t) * (hasInnerBoughs ? 1 : 1.1);
      const bough = {
        x: x + lean * (1 - t),
        y: y - height + tierHeight * (tier - 0.8 + random(-0.35, 0.35)),
        reach,
        sag,
        thickness,
        tone,
      };
      const exposure = clamp(0.48 + (span * Math.sign(palette.light.x)) / 2 + random(-0.3, 0.3));
      paintBough(
        context,
        ramp,
        { ...bough, tone: tone + exposure * (hasHighlights ? 0.24 : 0.4) },
        random,
      );
      if (!hasHighlights) continue;
      const highlight = {
        x: bough.x + reach * 0.2,
        y: bough.y + sag * 0.34,
        reach: reach * 0.8,
        sag: sag * 0.6,
        thickness: thickness * 0.45,
        tone: tone + 0.06 + exposure * lerp(0.7, 0.48, t),
      };
      paintBough(context, ramp, highlight, random);
      if (height > DETAIL_HEIGHT.sprigs) paintSprigs(context, ramp, bough, exposure, random);
    }
  }
}

export function createConifer(tree: Conifer): SceneObject {
  return {
    ...tree,
    halfWidth: tree.height * 0.19,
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
  const baseColor = sampleRamp(hazedPalette.tree, 0.28);
  shadeRegion(context, { top, bottom }, (x, y) => withAlpha(baseColor, y - getCrest(x)));
  for (let depth = 2; depth < bottom - top; depth += treeHeight * 0.42) {
    for (let x = -10; x < context.canvas.width + 10; x += treeHeight * random(0.14, 0.5)) {
      const y = getCrest(x) + depth + random(0, treeHeight * 0.4);
      if (y >= bottom) continue;
      const variation = sampleStandVariation(x, y);
      const height = treeHeight * (random(0.7, 1.25) + variation * 0.35);
      paintConifer(context, hazedPalette, {
        x,
        y,
        height,
        seed: Math.floor(random(0, 1e6)),
        toneOffset: variation / 4,
      });
    }
  }
}
