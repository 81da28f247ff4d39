import { paintConifer } from './conifer';
import { mixColors, sampleRamp, withAlpha } from '../core/color';
import { clamp, lerp, smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { shadeRegion, type Context } from '../core/raster';
import type { Placement, SceneObject } from '../core/scene-object';

/** Fractions of the height of the tree. */
const TRUNK_TOP = 0.62;
const CROWN_BASE = 0.36;
/** Extra width at the roots, in trunk radii. */
const ROOT_FLARE = 0.9;

const sampleFurrows = createNoise({ width: 11, height: 150 });
const sampleDapples = createNoise({ width: 90, height: 70 });

interface Cedar extends Placement {
  trunkRadius?: number;
}

function paintTrunk(context: Context, palette: Palette, tree: Cedar): void {
  const { height, trunkRadius = height * 0.028, toneOffset = 0 } = tree;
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
    const radius = trunkRadius * (lerp(1, 0.7, t) * smoothstep(1.1, 0.7, t) + flare);
    const u = (x - tree.x) / radius;
    if (Math.abs(u) >= 1) return null;
    const buttress = Math.cos(u * 11 + tree.x);
    const groundY = tree.y + trunkRadius * Math.sqrt(1 - u * u) * (0.35 + 0.16 * buttress);
    const furrow = sampleFurrows(tree.x + Math.asin(u) * trunkRadius, y);
    const dapple = sampleDapples(x, y - x * 0.6);
    const facing = u * Math.sign(palette.light.x);
    const sunlight =
      smoothstep(-0.1, 0.35, facing + furrow * 0.5) *
      smoothstep(-0.35, 0, dapple) *
      smoothstep(0.75, 0.45, t);
    const tone =
      0.34 +
      facing * 0.16 +
      furrow * 0.2 +
      sunlight * 0.34 +
      buttress * flare * 0.14 -
      t * 0.16 +
      toneOffset;
    const moss = smoothstep(0.3, 0.55, flare + dapple * 0.4 + furrow * 0.3);
    const color = mixColors(
      sampleRamp(palette.wood, tone),
      sampleRamp(palette.grass, tone * 0.85),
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
  return { x, y, height, halfWidth: height * 0.14, paint };
}
