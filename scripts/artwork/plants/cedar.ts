import { mixColors, sampleRamp, withAlpha } from '../core/color';
import { clamp, lerp, smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { shadeRegion, type Context } from '../core/raster';
import type { Placement, SceneObject } from '../core/sceneObject';

import { paintConifer } from './conifer';

/** Fractions of the height of the tree. */
const TRUNK_TOP = 0.62;
const CROWN_BASE = 0.36;
/** Extra width at the roots, in trunk radii. */
const ROOT_FLARE = 0.9;
const TRUNK = { radiusRatio: 0.028, taperRange: [1, 0.7], tipEdges: [1.1, 0.7] } as const;
const BUTTRESS = { frequency: 11, baseDepth: 0.35, depthGain: 0.16 };
const SUNLIGHT = {
  dappleSlant: 0.6,
  facingEdges: [-0.1, 0.35],
  furrowGain: 0.5,
  dappleEdges: [-0.35, 0],
  heightEdges: [0.75, 0.45],
} as const;
const BARK_TONE = {
  base: 0.34,
  facingGain: 0.16,
  furrowGain: 0.2,
  sunlightGain: 0.34,
  buttressGain: 0.14,
  topDarkness: 0.16,
};
const MOSS = { edges: [0.3, 0.55], dappleGain: 0.4, furrowGain: 0.3, toneGain: 0.85 } as const;
const HALF_WIDTH_RATIO = 0.14;

const sampleFurrows = createNoise({ width: 11, height: 150 });
const sampleDapples = createNoise({ width: 90, height: 70 });

interface Cedar extends Placement {
  trunkRadius?: number;
}

function paintTrunk(context: Context, palette: Palette, tree: Cedar): void {
  const { height, trunkRadius = height * TRUNK.radiusRatio, toneOffset = 0 } = tree;
  const extent = trunkRadius * (2 + ROOT_FLARE);
  const region = {
    left: tree.x - extent,
    right: tree.x + extent,
    top: tree.y - height * TRUNK_TOP,
    bottom: tree.y + trunkRadius,
  };
  shadeRegion(context, region, (x, y) => {
    const elevation = Math.max(0, tree.y - y);
    const t = elevation / (height * TRUNK_TOP);
    const flare = ROOT_FLARE * Math.exp(-elevation / trunkRadius);
    const radius =
      trunkRadius * (lerp(...TRUNK.taperRange, t) * smoothstep(...TRUNK.tipEdges, t) + flare);
    const u = (x - tree.x) / radius;
    if (Math.abs(u) >= 1) return null;
    const buttress = Math.cos(u * BUTTRESS.frequency + tree.x);
    const groundY =
      tree.y +
      trunkRadius * Math.sqrt(1 - u * u) * (BUTTRESS.baseDepth + BUTTRESS.depthGain * buttress);
    const furrow = sampleFurrows(tree.x + Math.asin(u) * trunkRadius, y);
    const dapple = sampleDapples(x, y - x * SUNLIGHT.dappleSlant);
    const facing = u * Math.sign(palette.light.x);
    const sunlight =
      smoothstep(...SUNLIGHT.facingEdges, facing + furrow * SUNLIGHT.furrowGain) *
      smoothstep(...SUNLIGHT.dappleEdges, dapple) *
      smoothstep(...SUNLIGHT.heightEdges, t);
    const tone =
      BARK_TONE.base +
      facing * BARK_TONE.facingGain +
      furrow * BARK_TONE.furrowGain +
      sunlight * BARK_TONE.sunlightGain +
      buttress * flare * BARK_TONE.buttressGain -
      t * BARK_TONE.topDarkness +
      toneOffset;
    const moss = smoothstep(
      ...MOSS.edges,
      flare + dapple * MOSS.dappleGain + furrow * MOSS.furrowGain,
    );
    const color = mixColors(
      sampleRamp(palette.wood, tone),
      sampleRamp(palette.grass, tone * MOSS.toneGain),
      moss,
    );
    return withAlpha(color, clamp((1 - Math.abs(u)) * radius) * clamp(groundY - y));
  });
}

/** A tall conifer with a bare, furrowed trunk below its crown. */
export function createCedar(tree: Cedar): SceneObject {
  const { x, y, height } = tree;
  const paint = (context: Context, palette: Palette): void => {
    paintTrunk(context, palette, tree);
    paintConifer(context, palette, {
      ...tree,
      y: y - height * CROWN_BASE,
      height: height * (1 - CROWN_BASE),
      hasTrunk: false,
      spread: 1.5,
    });
  };
  return { x, y, height, halfWidth: height * HALF_WIDTH_RATIO, paint };
}
