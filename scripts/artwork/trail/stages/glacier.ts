import { mixColors, parseHex, parseRamp, sampleRamp, type Color } from '../../core/color';
import { buildCurveField, type CurveField } from '../../core/curveField';
import {
  getEllipseDistance,
  parsePoints,
  sampleSpline,
  type Ellipse,
  type Point,
} from '../../core/geometry';
import { centerOnZero, clamp, lerp, smoothstep } from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { PALETTES, type Palette } from '../../core/palette';
import {
  scatterObjects,
  varyHeight,
  type Painter,
  type Placement,
  type SceneObject,
} from '../../core/sceneObject';
import { paintGlow } from '../../sky/atmosphere';
import type { Ground } from '../../terrain/hillTypes';
import type { Relief, ReliefSample } from '../../terrain/relief';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, buildStageRelief, paintSlopes } from '../slopes';
import { createCrags, createRoutePoles, createTrackPainter, SNOW_RAMP } from '../snow';
import { LAYER_ROWS, WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.day,
  light: { x: -0.76, y: 0.56, z: -0.3 },
  stone: parseRamp('#28324e #546282 #a4a2ac #ecdfcc'),
  path: parseRamp('#4c5870 #8a8e9a #c8c2b6 #f0e8d6'),
  snow: parseRamp('#5f8cba #9cc0dc #e2eef0 #fffcf2'),
  mist: parseHex('#d8e8ee'),
  grass: SNOW_RAMP,
};
const ICE = parseRamp('#162e54 #28588a #5494ba #a0cede #eaf6f2');
const MELTWATER = parseRamp('#2c5c7c #4c90a4 #8cc2c4 #d8eee8');
/** `x,y,halfWidth` along the flow of the ice. */
const FLOW_LINE = '640,-900,1100 620,0,900 560,700,640 500,1250,520 440,1640,430';
const THICKNESS = 210;
const CLIFF_WIDTH = 60;
/** Carries the route up onto the ice. */
const LATERAL_MORAINE: Ellipse = { x: 1010, y: 1660, radiusX: 400, radiusY: 520 };
const SNOUT_Y = 1600;
const EDGE_ROUGHNESS = 28;
const SWELL_HEIGHT = 46;
const SERAC = {
  width: 84,
  length: 62,
  depth: 32,
  zoneWidth: 230,
  warp: 0.4,
  crackEdges: [0.2, 0],
} as const;
const CREVASSE = {
  depth: 110,
  routeClearance: 60,
  firstY: 100,
  fullY: 700,
  arcDiameter: 1500,
  clearanceEdges: [1, 2],
  noiseEdges: [0.16, 0.42],
} as const;
const LAKE: Ellipse = { x: 400, y: 2480, radiusX: 500, radiusY: 340 };
const CAVE: Ellipse = { x: 440, y: 2285, radiusX: 135, radiusY: 150 };
const CAVE_SCALLOP = { width: 36, height: 70, depth: 0.2 };
const REFLECTION = { top: 2225, bottom: 2540, rippleAmplitude: 14 };
const SHORE_ROUGHNESS = 0.12;
const SHORE_FORESHORTENING = 3;
const MORAINE = {
  heightRatio: 1.2,
  distanceEdges: [1, 0.2],
  hummockGain: 0.14,
  grainGain: 0.05,
  exposureRange: [0.74, 1],
} as const;
const CLIFF_EXPONENT = 0.7;
const CAVE_TONE = { exponent: 3, rim: 0.4 };
const TOP_TONE = {
  base: 0.18,
  diffuseGain: 0.95,
  bandGain: 0.12,
  exposureRange: [0.45, 1],
} as const;
const BARE_ICE = {
  progressEdges: [0.1, 1.2],
  bandEdges: [0.3, -0.4],
  opacity: 0.45,
  toneOffset: 0.12,
} as const;
const ICE_WALL = {
  exposureRange: [0.4, 1],
  baseTone: 0.56,
  sunlightGain: 0.34,
  altitudeGain: 0.2,
  layeringGain: 0.07,
  steepnessEdges: [0.28, 0.38],
  grainGain: 0.06,
} as const;
const OLD_SNOW = { edges: [0.26, 0.28], slant: 0.15, grainGain: 0.03, toneOffset: 0.1 } as const;
const WATER = {
  shallowsEdges: [0.75, 1],
  baseTone: 0.28,
  reflectionGain: 0.4,
  shallowsGain: 0.3,
  rippleGain: 0.08,
  shoreEdges: [1, 0.99],
} as const;
const MIN_ICE_THICKNESS = 2;
const ICEBERG_GLOW = { offsetRatio: 0.2, aspect: 0.4, tone: 0.9 };

const sampleOutline = createNoise({ width: 210, height: 210 });
const sampleCrevasses = createNoise({ width: 700, height: 92, octaveCount: 2 });
const sampleFlowBands = createNoise({ width: 70, height: 1500 });
const sampleSwells = createNoise({ width: 520, height: 380, octaveCount: 2 });
const sampleMoraine = createNoise({ width: 300, height: 130, octaveCount: 4 });
const sampleOldSnow = createNoise({ width: 620, height: 170, octaveCount: 4 });
const sampleRipples = createNoise({ width: 200, height: 9 });

function getLakeDistance(x: number, y: number): number {
  return (
    getEllipseDistance(LAKE, x, y) + SHORE_ROUGHNESS * sampleOutline(x, y * SHORE_FORESHORTENING)
  );
}

function getMoraineAltitude(x: number, groundY: number): number {
  return (
    THICKNESS *
    (MORAINE.heightRatio *
      smoothstep(...MORAINE.distanceEdges, getEllipseDistance(LATERAL_MORAINE, x, groundY)) -
      1)
  );
}

function buildIceRelief(scene: StageScene, flow: CurveField): Relief {
  const route = buildCurveField(scene.route, WIDTH, LAYER_ROWS);
  const getIceAltitude = (x: number, groundY: number): number => {
    const outline = sampleOutline(x, groundY);
    const serac = sampleVoronoi(x / SERAC.width + outline * SERAC.warp, groundY / SERAC.length);
    const edgeOffset = EDGE_ROUGHNESS * centerOnZero(outline + serac.cellValue);
    const inset = flow.getHalfWidth(x, groundY) - flow.getDistance(x, groundY) + edgeOffset;
    if (inset < 0) return -THICKNESS;
    const fracturing =
      smoothstep(
        ...CREVASSE.clearanceEdges,
        route.getDistance(x, groundY) / CREVASSE.routeClearance,
      ) * smoothstep(CREVASSE.firstY, CREVASSE.fullY, groundY);
    const arcY = groundY + (x - CAVE.x) ** 2 / CREVASSE.arcDiameter + edgeOffset / 2;
    const crevasse = smoothstep(...CREVASSE.noiseEdges, sampleCrevasses(x, arcY) * fracturing);
    const breakup = smoothstep(SERAC.zoneWidth, CLIFF_WIDTH, inset) * fracturing;
    const subsidence =
      SERAC.depth *
      breakup *
      (serac.cellValue + smoothstep(...SERAC.crackEdges, serac.edgeDistance));
    const thickness =
      THICKNESS + SWELL_HEIGHT * sampleSwells(x, groundY) - subsidence - crevasse * CREVASSE.depth;
    return thickness * clamp(inset / CLIFF_WIDTH) ** CLIFF_EXPONENT - THICKNESS;
  };
  return buildStageRelief(scene, {
    getAltitude: (x, groundY) =>
      Math.max(getIceAltitude(x, groundY), getMoraineAltitude(x, groundY)),
    minAltitude: -THICKNESS,
    maxAltitude: 0,
    shadowDescent: 0.8,
  });
}

function getIceColor(
  palette: Palette,
  flow: CurveField,
  surface: ReliefSample,
  { x, y }: Point,
): Color {
  const { altitude, groundY, steepness, diffuse, exposure } = surface;
  const scallop = centerOnZero(
    sampleVoronoi(x / CAVE_SCALLOP.width, y / CAVE_SCALLOP.height).cellValue,
  );
  const caveDistance = getEllipseDistance(CAVE, x, y) + CAVE_SCALLOP.depth * scallop;
  if (caveDistance < 1) return sampleRamp(ICE, caveDistance ** CAVE_TONE.exponent * CAVE_TONE.rim);

  const offset = flow.getOffset(x, Math.min(groundY, SNOUT_Y));
  const band = sampleFlowBands((offset / flow.getHalfWidth(x, groundY)) * LAKE.radiusX, groundY);
  const progress = y / SNOUT_Y;
  const tone =
    (TOP_TONE.base + diffuse * TOP_TONE.diffuseGain + band * TOP_TONE.bandGain) *
    lerp(...TOP_TONE.exposureRange, exposure);
  const bareIce =
    smoothstep(...BARE_ICE.progressEdges, progress) *
    smoothstep(...BARE_ICE.bandEdges, band) *
    BARE_ICE.opacity;
  const topColor = mixColors(
    sampleRamp(palette.snow, tone),
    sampleRamp(ICE, tone + BARE_ICE.toneOffset),
    bareIce,
  );

  const sunlight = diffuse * lerp(...ICE_WALL.exposureRange, exposure);
  const layering = sampleRipples(x, altitude / 2);
  const wallTone =
    ICE_WALL.baseTone +
    sunlight * ICE_WALL.sunlightGain +
    (altitude / THICKNESS) * ICE_WALL.altitudeGain +
    layering * ICE_WALL.layeringGain;
  return mixColors(
    topColor,
    sampleRamp(ICE, wallTone),
    smoothstep(...ICE_WALL.steepnessEdges, steepness + sampleGrain(x, y) * ICE_WALL.grainGain),
  );
}

/** Returns the colour of the ground that the ice has left: moraine, old snow and meltwater. */
function getForelandColor(palette: Palette, x: number, y: number, tone: number): Color {
  const hummock = sampleMoraine(x, y);
  const grain = sampleGrain(x / 2, y / 2);
  const gravel = sampleRamp(
    palette.stone,
    tone + MORAINE.hummockGain * hummock + grain * MORAINE.grainGain,
  );
  const snowCover = smoothstep(
    ...OLD_SNOW.edges,
    sampleOldSnow(x, y - x * OLD_SNOW.slant) + grain * OLD_SNOW.grainGain,
  );
  const land = mixColors(gravel, sampleRamp(palette.snow, tone + OLD_SNOW.toneOffset), snowCover);

  const lakeDistance = getLakeDistance(x, y);
  const ripple = sampleRipples(x, y);
  const reflection =
    smoothstep(REFLECTION.bottom, REFLECTION.top, y) *
    (1 + sampleFlowBands(x + REFLECTION.rippleAmplitude * ripple, y));
  const shallowness = smoothstep(...WATER.shallowsEdges, lakeDistance);
  const water = sampleRamp(
    MELTWATER,
    WATER.baseTone +
      reflection * WATER.reflectionGain +
      shallowness * WATER.shallowsGain +
      ripple * WATER.rippleGain,
  );
  return mixColors(land, water, smoothstep(...WATER.shoreEdges, lakeDistance));
}

function createGlacierGround(scene: StageScene): Ground {
  const flow = buildCurveField(sampleSpline(parsePoints(FLOW_LINE)), WIDTH, LAYER_ROWS);
  const relief = buildIceRelief(scene, flow);
  const isIce = (x: number, y: number): boolean => {
    const { altitude, groundY } = relief(x, y);
    return altitude > getMoraineAltitude(x, groundY) + MIN_ICE_THICKNESS;
  };
  return {
    isBare: (x, y) => isIce(x, y) || getLakeDistance(x, y) < 1,
    getPathOpacity: (x, y) => (isIce(x, y) ? 0 : 1),
    adjustTone: (x, y, tone) =>
      addUndulation(x, y, tone) * lerp(...MORAINE.exposureRange, relief(x, y).exposure),
    getColor: (palette, x, y, tone) =>
      isIce(x, y)
        ? getIceColor(palette, flow, relief(x, y), { x, y })
        : getForelandColor(palette, x, y, tone),
  };
}

function createIceberg(placement: Placement, variant: number): SceneObject {
  const iceberg = createBoulder({
    ...varyHeight(placement, variant, { minScale: 0.25, exponent: 2 }),
    aspect: 0.6,
    rampName: 'snow',
    isFractured: true,
    flatTopAngle: 0.35,
    toneOffset: -0.08,
  });
  const { x, y, halfWidth } = iceberg;
  const paint: Painter = (context, palette) => {
    paintGlow(context, {
      x,
      y: y + halfWidth * ICEBERG_GLOW.offsetRatio,
      radiusX: halfWidth,
      radiusY: halfWidth * ICEBERG_GLOW.aspect,
      color: sampleRamp(MELTWATER, ICEBERG_GLOW.tone),
      opacity: 0.8,
    });
    iceberg.paint(context, palette);
  };
  return { ...iceberg, height: 0, halfWidth: 0, paint };
}

function paintGlacier(scene: StageScene): void {
  const iceRows = { top: 60, bottom: 1590 };
  paintSlopes(scene, [
    {
      crest: '0,130 300,90 650,40 950,70 1170,140',
      hollowTone: 0.62,
      grassDensity: 0,
      pebbleDensity: 0.6,
      haze: 0,
      ground: createGlacierGround(scene),
      paintSurface: createTrackPainter(scene, iceRows),
      objects: [
        ...createCrags('1130,520,400 960,480,220 -10,1000,380'),
        ...createRoutePoles(scene, iceRows),
        ...scatterObjects(createIceberg, {
          x: 380,
          y: 2540,
          radiusX: 380,
          radiusY: 190,
          count: 26,
          height: 54,
        }),
      ],
      scenery: scatterObjects(
        (placement, variant) =>
          createBoulder(varyHeight(placement, variant, { minScale: 0.2, exponent: 5 })),
        { x: 600, y: 2600, radiusX: 900, radiusY: 900, count: 340, height: 70 },
      ),
    },
  ]);
}

export const GLACIER: Stage = {
  series: 'main',
  stepCount: 28,
  cloudShadow: 0.5,
  palette: PALETTE,
  route: `880,3190,28 620,3090,28 660,2920,28 950,2790,28 1040,2520,28 1000,2240,28 1040,1960,28
    960,1700,28 680,1560,28 340,1470,28 180,1280,28 380,1100,28 740,1010,28 920,830,28 730,640,28
    380,550,28 190,370,28 330,170,28`,
  landmark: { x: 450, y: 2200, size: 820 },
  paint: paintGlacier,
};
