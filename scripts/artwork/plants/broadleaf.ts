import { sampleRamp, type Color, type Ramp } from '../core/color';
import { sampleSpline, type Point, type Point3 } from '../core/geometry';
import { createRandom, FULL_TURN, lerp, type Random } from '../core/math';
import type { Palette, RampName } from '../core/palette';
import { fillEllipse, fillPolygon, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/scene-object';

const GOLDEN_ANGLE = 2.4;
const LIMB_COUNT = 7;
const FRUITS_PER_CLUSTER = 2;

/** Lengths are fractions of the height of the plant. */
export interface Species {
  crownRadiusX: number;
  crownRadiusY: number;
  crownElevation: number;
  clusterRadius: number;
  clusterCount: number;
  /** 0 omits the trunk and limbs. */
  trunkRadius: number;
  leafRampName: RampName;
  barkRampName?: RampName;
  fruitColor?: Color;
}

export const SPECIES = {
  shrub: {
    crownRadiusX: 0.85,
    crownRadiusY: 0.38,
    crownElevation: 0.42,
    clusterRadius: 0.2,
    clusterCount: 20,
    trunkRadius: 0,
    leafRampName: 'leaf',
  },
  oak: {
    crownRadiusX: 0.46,
    crownRadiusY: 0.33,
    crownElevation: 0.58,
    clusterRadius: 0.075,
    clusterCount: 95,
    trunkRadius: 0.04,
    leafRampName: 'leaf',
  },
  beech: {
    crownRadiusX: 0.29,
    crownRadiusY: 0.36,
    crownElevation: 0.55,
    clusterRadius: 0.085,
    clusterCount: 48,
    trunkRadius: 0.022,
    leafRampName: 'leaf',
  },
  birch: {
    crownRadiusX: 0.19,
    crownRadiusY: 0.34,
    crownElevation: 0.63,
    clusterRadius: 0.05,
    clusterCount: 44,
    trunkRadius: 0.014,
    leafRampName: 'larch',
    barkRampName: 'snow',
  },
  poplar: {
    crownRadiusX: 0.07,
    crownRadiusY: 0.46,
    crownElevation: 0.5,
    clusterRadius: 0.05,
    clusterCount: 70,
    trunkRadius: 0.012,
    leafRampName: 'leaf',
  },
} satisfies Record<string, Species>;

interface LeafCluster extends Point {
  radius: number;
  leafRadius: number;
  tone: number;
}

/** Distributes leaf clusters over a lobed crown, outermost first. */
function createClusters(
  palette: Palette,
  species: Species,
  tree: Placement,
  random: Random,
): LeafCluster[] {
  const { x, y, height, toneOffset = 0 } = tree;
  const phase = random(0, FULL_TURN);
  return Array.from({ length: species.clusterCount }, (_, index) => {
    const angle = index * GOLDEN_ANGLE + phase;
    const lobe = 1 + 0.12 * Math.sin(angle * 5 + phase);
    const distance = Math.sqrt((index + 0.5) / species.clusterCount) * random(0.82, 1.08) * lobe;
    const u = Math.cos(angle) * distance;
    const v = Math.min(Math.sin(angle) * distance, random(0.65, 0.9));
    const radius = height * species.clusterRadius * random(0.7, 1.3);
    return {
      x: x + u * height * species.crownRadiusX * (1 + v / 4),
      y: y + height * (v * species.crownRadiusY - species.crownElevation),
      radius,
      leafRadius: 2.4 + radius * 0.085,
      tone: 0.46 + u * palette.light.x * 0.24 - v * 0.2 + random(-0.07, 0.07) + toneOffset,
    };
  }).reverse();
}

/** Paints leaf dabs that are shaded like a sphere. */
function paintCluster(
  context: Context,
  palette: Palette,
  ramp: Ramp,
  cluster: LeafCluster,
  random: Random,
): void {
  const { x, y, radius, leafRadius, tone } = cluster;
  fillEllipse(
    context,
    { x, y, radiusX: radius * 0.8, radiusY: radius * 0.55 },
    sampleRamp(ramp, tone - 0.12),
  );
  for (let index = 0; index < 3.5 * (radius / leafRadius) ** 2; index++) {
    const angle = random(0, FULL_TURN);
    const distance = Math.sqrt(random()) * random(0.95, 1.3);
    const [u, v] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
    const leaf = {
      x: x + u * radius,
      y: y + v * radius * 0.68,
      radiusX: leafRadius * random(0.7, 1.3),
      radiusY: leafRadius * 0.55,
      rotation: random(-0.9, 0.9),
    };
    fillEllipse(
      context,
      leaf,
      sampleRamp(ramp, tone + u * palette.light.x * 0.1 - v * 0.17 + random(-0.05, 0.05)),
    );
  }
}

/** Paints a tapering limb along `knots`, whose `z` is the half width, with a lit edge. */
function paintLimb(context: Context, palette: Palette, ramp: Ramp, knots: readonly Point3[]): void {
  const samples = sampleSpline(knots, 8);
  const lightSide = Math.sign(palette.light.x);
  const getEdge = (offset: number): Point[] =>
    samples.map(({ x, y, z }) => ({ x: x + z * offset * lightSide, y }));
  fillPolygon(context, [...getEdge(1), ...getEdge(-1).reverse()], sampleRamp(ramp, 0.14));
  fillPolygon(context, [...getEdge(1), ...getEdge(0).reverse()], sampleRamp(ramp, 0.34));
  fillPolygon(context, [...getEdge(0.95), ...getEdge(0.55).reverse()], sampleRamp(ramp, 0.62));
}

function paintBroadleaf(
  context: Context,
  palette: Palette,
  species: Species,
  tree: Placement,
): void {
  const { x, y, height } = tree;
  const random = createRandom(getSeed(tree));
  const trunkRadius = height * species.trunkRadius;
  const fork = { x: x + height * random(-0.025, 0.025), y: y - height * 0.2, z: trunkRadius * 0.8 };
  for (let index = 0; trunkRadius > 0 && index < LIMB_COUNT; index++) {
    const reach = lerp(-0.8, 0.8, index / (LIMB_COUNT - 1)) * height * species.crownRadiusX;
    const tipY = y - height * (species.crownElevation + 0.2) + Math.abs(reach) * 0.8;
    paintLimb(context, palette, palette[species.barkRampName ?? 'wood'], [
      { x, y, z: trunkRadius * 1.6 },
      { x, y: y - height * 0.05, z: trunkRadius },
      fork,
      { x: x + reach * random(0.35, 0.6), y: lerp(fork.y, tipY, 0.5), z: trunkRadius * 0.45 },
      { x: x + reach, y: tipY, z: trunkRadius * 0.12 },
    ]);
  }
  for (const cluster of createClusters(palette, species, tree, random)) {
    paintCluster(context, palette, palette[species.leafRampName], cluster, random);
    for (let index = 0; species.fruitColor && index < FRUITS_PER_CLUSTER; index++) {
      const fruit = {
        x: cluster.x + cluster.radius * random(-1, 1),
        y: cluster.y + cluster.radius * random(-0.5, 0.5),
        radiusX: 3,
        radiusY: 3,
      };
      fillEllipse(context, fruit, species.fruitColor);
    }
  }
}

/** Returns a factory for trees or shrubs of `species`. */
export function createBroadleafFactory(species: Species): (tree: Placement) => SceneObject {
  return (tree) => ({
    ...tree,
    halfWidth: tree.height * (species.crownRadiusX + species.clusterRadius / 2),
    paint: (context, palette) => paintBroadleaf(context, palette, species, tree),
  });
}

export const createShrub = createBroadleafFactory(SPECIES.shrub);
export const createGoldenShrub = createBroadleafFactory({
  ...SPECIES.shrub,
  leafRampName: 'larch',
});
export const createOak = createBroadleafFactory(SPECIES.oak);
export const createBeech = createBroadleafFactory(SPECIES.beech);
export const createBirch = createBroadleafFactory(SPECIES.birch);
export const createPoplar = createBroadleafFactory(SPECIES.poplar);
