import { parseRamp, sampleRamp, type Color, type Ramp } from '../core/color';
import { sampleSpline, type Point, type Point3 } from '../core/geometry';
import {
  createRandom,
  FULL_TURN,
  getClampedItem,
  GOLDEN_ANGLE,
  lerp,
  type Random,
} from '../core/math';
import type { Palette, RampName } from '../core/palette';
import { fillEllipse, fillPolygon, strokePolyline, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/sceneObject';

const CLUSTERS_PER_LOBE = 11;
const FURROW = {
  minTrunkRadius: 16,
  countPerLimb: 60,
  sampleSpan: 2,
  maxWidth: 3,
  positionRange: [-1.05, 1.05],
  offsetXRange: [-1, 1],
  offsetYRange: [-2, 5],
  baseTone: 0.3,
  sideLightGain: 0.3,
  toneRange: [-0.16, 0.16],
  minWidth: 1,
} as const;
const FRUIT = { radius: 2.8, probability: 0.22 };
/** Strips of a limb from its lit edge (1) toward its shaded edge (-1), in painting order. */
const BARK_STRIPS = [
  { extent: -1, tone: 0.14 },
  { extent: 0, tone: 0.32 },
  { extent: 0.55, tone: 0.58 },
];
const DISC = { indexOffset: 0.5, distanceRange: [0.85, 1.12], maxY: 0.8 } as const;
const LOBE = {
  taperLength: 3,
  radiusRange: [0.75, 1.2],
  baseTone: 0.46,
  sideLightGain: 0.26,
  topLightGain: 0.15,
  toneRange: [-0.06, 0.06],
  halfWidthDivisor: 3,
} as const;
const LEAF = {
  minRadius: 2.2,
  radiusGain: 0.075,
  sparseDensity: 1.6,
  density: 2.6,
  minSpread: 0.95,
  sparseMaxSpread: 1.9,
  maxSpread: 1.35,
  lengthRange: [0.7, 1.3],
  aspect: 0.55,
  rotationRange: [-0.9, 0.9],
  sideLightGain: 0.07,
  topLightGain: 0.1,
  toneRange: [-0.06, 0.06],
} as const;
const CLUSTER_CORE = { radiusX: 0.8, radiusY: 0.55, darkness: 0.1 };
const CLUSTER = {
  aspect: 0.7,
  spreadX: 0.85,
  spreadY: 0.55,
  radiusRange: [0.32, 0.5],
  sideLightGain: 0.14,
  topLightGain: 0.22,
} as const;
/** Heights are fractions of the height of the tree, and radii of the radius of its trunk. */
const LIMB = {
  leanRange: [-0.02, 0.02],
  forkHeight: 0.17,
  forkRadius: 0.8,
  rootRadius: 1.7,
  rootHeight: 0.05,
  elbowReachRange: [0.25, 0.5],
  elbowRise: 0.6,
  elbowRadius: 0.4,
  tipRadius: 0.14,
  samplesPerSegment: 8,
} as const;

/** Lengths are fractions of the height of the plant. */
interface Species {
  crownRadiusX: number;
  crownRadiusY: number;
  crownElevation: number;
  /** A lobe is the mass of foliage at the end of one limb. */
  lobeRadius: number;
  lobeCount: number;
  /** 0 omits the trunk and limbs. */
  trunkRadius: number;
  leafRampName: RampName;
  barkRamp?: Ramp;
  /** Lets the background show between the leaves. */
  isSparse?: boolean;
  fruitColor?: Color;
}

export const SPECIES = {
  shrub: {
    crownRadiusX: 0.75,
    crownRadiusY: 0.26,
    crownElevation: 0.36,
    lobeRadius: 0.42,
    lobeCount: 6,
    trunkRadius: 0,
    leafRampName: 'leaf',
  },
  oak: {
    crownRadiusX: 0.47,
    crownRadiusY: 0.33,
    crownElevation: 0.57,
    lobeRadius: 0.135,
    lobeCount: 24,
    trunkRadius: 0.045,
    leafRampName: 'leaf',
  },
  beech: {
    crownRadiusX: 0.26,
    crownRadiusY: 0.35,
    crownElevation: 0.55,
    lobeRadius: 0.15,
    lobeCount: 16,
    trunkRadius: 0.024,
    leafRampName: 'leaf',
  },
  birch: {
    crownRadiusX: 0.18,
    crownRadiusY: 0.35,
    crownElevation: 0.6,
    lobeRadius: 0.095,
    lobeCount: 18,
    trunkRadius: 0.014,
    leafRampName: 'larch',
    barkRamp: parseRamp('#4c5658 #d8d6c4 #fff8e4 #fff8e4'),
    isSparse: true,
  },
  poplar: {
    crownRadiusX: 0.055,
    crownRadiusY: 0.48,
    crownElevation: 0.48,
    lobeRadius: 0.07,
    lobeCount: 44,
    trunkRadius: 0.012,
    leafRampName: 'leaf',
  },
} satisfies Record<string, Species>;

interface Foliage extends Point {
  radius: number;
  tone: number;
}

/** Returns `count` evenly spread points in the unit disc, lowest first. */
function sampleDisc(count: number, random: Random): Point[] {
  const phase = random(0, FULL_TURN);
  return Array.from({ length: count }, (_, index) => {
    const angle = index * GOLDEN_ANGLE + phase;
    const distance = Math.sqrt((index + DISC.indexOffset) / count) * random(...DISC.distanceRange);
    return { x: Math.cos(angle) * distance, y: Math.min(Math.sin(angle) * distance, DISC.maxY) };
  }).sort((a, b) => b.y - a.y);
}

function createLobes(
  { light }: Palette,
  species: Species,
  tree: Placement,
  random: Random,
): Foliage[] {
  const { height, toneOffset = 0 } = tree;
  return sampleDisc(species.lobeCount, random).map(({ x: u, y: v }) => ({
    x: tree.x + u * height * species.crownRadiusX * (1 + v / LOBE.taperLength),
    y: tree.y + height * (v * species.crownRadiusY - species.crownElevation),
    radius: height * species.lobeRadius * random(...LOBE.radiusRange),
    tone:
      LOBE.baseTone +
      u * light.x * LOBE.sideLightGain -
      v * LOBE.topLightGain +
      random(...LOBE.toneRange) +
      toneOffset,
  }));
}

function paintLeaves(
  context: Context,
  palette: Palette,
  species: Species,
  cluster: Foliage,
  random: Random,
): void {
  const { x, y, radius, tone } = cluster;
  const ramp = palette[species.leafRampName];
  const leafRadius = LEAF.minRadius + radius * LEAF.radiusGain;
  const leafCount =
    (species.isSparse ? LEAF.sparseDensity : LEAF.density) * (radius / leafRadius) ** 2;
  for (let index = 0; index < leafCount; index++) {
    const angle = random(0, FULL_TURN);
    const distance =
      Math.sqrt(random()) *
      random(LEAF.minSpread, species.isSparse ? LEAF.sparseMaxSpread : LEAF.maxSpread);
    const [u, v] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
    const leaf = {
      x: x + u * radius,
      y: y + v * radius * CLUSTER.aspect,
      radiusX: leafRadius * random(...LEAF.lengthRange),
      radiusY: leafRadius * LEAF.aspect,
      rotation: random(...LEAF.rotationRange),
    };
    const sideLight = u * palette.light.x * LEAF.sideLightGain;
    const leafTone = tone + sideLight - v * LEAF.topLightGain + random(...LEAF.toneRange);
    fillEllipse(context, leaf, sampleRamp(ramp, leafTone));
  }
}

/** Paints leaf dabs that are shaded like a sphere. */
function paintCluster(
  context: Context,
  palette: Palette,
  species: Species,
  cluster: Foliage,
): void {
  const { x, y, radius, tone } = cluster;
  const random = createRandom(getSeed(cluster));
  const ramp = palette[species.leafRampName];
  if (!species.isSparse) {
    fillEllipse(
      context,
      { x, y, radiusX: radius * CLUSTER_CORE.radiusX, radiusY: radius * CLUSTER_CORE.radiusY },
      sampleRamp(ramp, tone - CLUSTER_CORE.darkness),
    );
  }
  paintLeaves(context, palette, species, cluster, random);
  if (species.fruitColor && random() < FRUIT.probability) {
    fillEllipse(
      context,
      { x, y: y + radius / 2, radiusX: FRUIT.radius, radiusY: FRUIT.radius },
      species.fruitColor,
    );
  }
}

/** Paints short strokes of bark along `limb`, whose `z` is the half width. */
function paintFurrows(
  context: Context,
  palette: Palette,
  limb: readonly Point3[],
  random: Random,
): void {
  for (let count = 0; count < FURROW.countPerLimb; count++) {
    const index = random(0, limb.length);
    const offset = random(...FURROW.positionRange);
    const points = [index, index + FURROW.sampleSpan].map((position) => {
      const { x, y, z } = getClampedItem(limb, position);
      return {
        x: x + z * offset + random(...FURROW.offsetXRange),
        y: y + random(...FURROW.offsetYRange),
      };
    });
    const tone =
      FURROW.baseTone +
      offset * palette.light.x * FURROW.sideLightGain +
      random(...FURROW.toneRange);
    strokePolyline(context, points, {
      color: sampleRamp(palette.wood, tone),
      width: random(FURROW.minWidth, FURROW.maxWidth),
    });
  }
}

/** Paints one tapering limb from the roots to each lobe. They merge into the trunk. */
function paintLimbs(
  context: Context,
  palette: Palette,
  { species, tree, lobes }: { species: Species; tree: Placement; lobes: readonly Foliage[] },
): void {
  const { x, y, height } = tree;
  const random = createRandom(getSeed(tree));
  const radius = height * species.trunkRadius;
  const fork = {
    x: x + height * random(...LIMB.leanRange),
    y: y - height * LIMB.forkHeight,
    z: radius * LIMB.forkRadius,
  };
  const limbs = lobes.map((lobe) =>
    sampleSpline(
      [
        { x, y, z: radius * LIMB.rootRadius },
        { x, y: y - height * LIMB.rootHeight, z: radius },
        fork,
        {
          x: lerp(fork.x, lobe.x, random(...LIMB.elbowReachRange)),
          y: lerp(fork.y, lobe.y, LIMB.elbowRise),
          z: radius * LIMB.elbowRadius,
        },
        { ...lobe, z: radius * LIMB.tipRadius },
      ],
      LIMB.samplesPerSegment,
    ),
  );
  const lightSide = Math.sign(palette.light.x);
  for (const { extent, tone } of BARK_STRIPS) {
    for (const limb of limbs) {
      const getEdge = (offset: number): Point[] =>
        limb.map((point) => ({ x: point.x + point.z * offset * lightSide, y: point.y }));
      fillPolygon(
        context,
        [...getEdge(1), ...getEdge(extent).reverse()],
        sampleRamp(species.barkRamp ?? palette.wood, tone),
      );
    }
  }
  if (radius > FURROW.minTrunkRadius) {
    for (const limb of limbs) paintFurrows(context, palette, limb, random);
  }
}

function paintBroadleaf(
  context: Context,
  palette: Palette,
  species: Species,
  tree: Placement,
): void {
  const random = createRandom(getSeed(tree));
  const lobes = createLobes(palette, species, tree, random);
  if (species.trunkRadius > 0) paintLimbs(context, palette, { species, tree, lobes });
  for (const lobe of lobes) {
    for (const { x: u, y: v } of sampleDisc(CLUSTERS_PER_LOBE, random)) {
      paintCluster(context, palette, species, {
        x: lobe.x + u * lobe.radius * CLUSTER.spreadX,
        y: lobe.y + v * lobe.radius * CLUSTER.spreadY,
        radius: lobe.radius * random(...CLUSTER.radiusRange),
        tone: lobe.tone + u * palette.light.x * CLUSTER.sideLightGain - v * CLUSTER.topLightGain,
      });
    }
  }
}

/** Returns a factory for trees or shrubs of `species`. */
export function createBroadleafFactory(species: Species): (tree: Placement) => SceneObject {
  return (tree) => ({
    ...tree,
    halfWidth: tree.height * (species.crownRadiusX + species.lobeRadius / LOBE.halfWidthDivisor),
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
