import { mixColors, parseHex, parseRamp, sampleRamp, type Color } from '../../core/color';
import { buildCurveField, type CurveField } from '../../core/curve-field';
import {
  getEllipseDistance,
  parsePoints,
  sampleSpline,
  type Ellipse,
  type Point,
} from '../../core/geometry';
import { clamp, lerp, smoothstep } from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { PALETTES, type Palette } from '../../core/palette';
import {
  scatterObjects,
  type Painter,
  type Placement,
  type SceneObject,
} from '../../core/scene-object';
import { paintGlow } from '../../sky/atmosphere';
import type { Ground } from '../../terrain/hill-types';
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
/** A lateral moraine that carries the route up onto the ice. */
const RAMP: Ellipse = { x: 1010, y: 1660, radiusX: 400, radiusY: 520 };
const SNOUT_Y = 1600;
const EDGE_ROUGHNESS = 28;
const SWELL_HEIGHT = 46;
const SERAC = { width: 84, length: 62, depth: 32, zoneWidth: 230 };
const CREVASSE = { depth: 110, routeClearance: 60, firstY: 100, fullY: 700, arcDiameter: 1500 };
const LAKE: Ellipse = { x: 400, y: 2480, radiusX: 500, radiusY: 340 };
const CAVE: Ellipse = { x: 440, y: 2285, radiusX: 135, radiusY: 150 };
const CAVE_SCALLOP = { width: 36, height: 70, depth: 0.2 };
const REFLECTION = { top: 2225, bottom: 2540, rippleAmplitude: 14 };

const sampleOutline = createNoise({ width: 210, height: 210 });
const sampleCrevasses = createNoise({ width: 700, height: 92, octaveCount: 2 });
const sampleFlowBands = createNoise({ width: 70, height: 1500 });
const sampleSwells = createNoise({ width: 520, height: 380, octaveCount: 2 });
const sampleMoraine = createNoise({ width: 300, height: 130, octaveCount: 4 });
const sampleOldSnow = createNoise({ width: 620, height: 170, octaveCount: 4 });
const sampleRipples = createNoise({ width: 200, height: 9 });

function getLakeDistance(x: number, y: number): number {
  return getEllipseDistance(LAKE, x, y) + 0.12 * sampleOutline(x, y * 3);
}

function getMoraineAltitude(x: number, groundY: number): number {
  return THICKNESS * (1.2 * smoothstep(1, 0.2, getEllipseDistance(RAMP, x, groundY)) - 1);
}

function buildIceRelief(scene: StageScene, flow: CurveField): Relief {
  const route = buildCurveField(scene.route, WIDTH, LAYER_ROWS);
  const getIceAltitude = (x: number, groundY: number): number => {
    const outline = sampleOutline(x, groundY);
    const serac = sampleVoronoi(x / SERAC.width + outline * 0.4, groundY / SERAC.length);
    const edgeOffset = EDGE_ROUGHNESS * (outline + serac.cellValue - 0.5);
    const inset = flow.getHalfWidth(x, groundY) - flow.getDistance(x, groundY) + edgeOffset;
    if (inset < 0) return -THICKNESS;
    const fracturing =
      smoothstep(1, 2, route.getDistance(x, groundY) / CREVASSE.routeClearance) *
      smoothstep(CREVASSE.firstY, CREVASSE.fullY, groundY);
    const arcY = groundY + (x - CAVE.x) ** 2 / CREVASSE.arcDiameter + edgeOffset / 2;
    const crevasse = smoothstep(0.16, 0.42, sampleCrevasses(x, arcY) * fracturing);
    const breakup = smoothstep(SERAC.zoneWidth, CLIFF_WIDTH, inset) * fracturing;
    const subsidence =
      SERAC.depth * breakup * (serac.cellValue + smoothstep(0.2, 0, serac.edgeDistance));
    const thickness =
      THICKNESS + SWELL_HEIGHT * sampleSwells(x, groundY) - subsidence - crevasse * CREVASSE.depth;
    return thickness * clamp(inset / CLIFF_WIDTH) ** 0.7 - THICKNESS;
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
  const scallop = sampleVoronoi(x / CAVE_SCALLOP.width, y / CAVE_SCALLOP.height).cellValue - 0.5;
  const caveDistance = getEllipseDistance(CAVE, x, y) + CAVE_SCALLOP.depth * scallop;
  if (caveDistance < 1) return sampleRamp(ICE, caveDistance ** 3 * 0.4);

  const offset = flow.getOffset(x, Math.min(groundY, SNOUT_Y));
  const band = sampleFlowBands((offset / flow.getHalfWidth(x, groundY)) * LAKE.radiusX, groundY);
  const progress = y / SNOUT_Y;
  const tone = (0.18 + diffuse * 0.95 + band * 0.12) * lerp(0.45, 1, exposure);
  const bareIce = smoothstep(0.1, 1.2, progress) * smoothstep(0.3, -0.4, band) * 0.45;
  const topColor = mixColors(sampleRamp(palette.snow, tone), sampleRamp(ICE, tone + 0.12), bareIce);

  const sunlight = diffuse * lerp(0.4, 1, exposure);
  const layering = sampleRipples(x, altitude / 2);
  const wallTone = 0.56 + sunlight * 0.34 + (altitude / THICKNESS) * 0.2 + layering * 0.07;
  return mixColors(
    topColor,
    sampleRamp(ICE, wallTone),
    smoothstep(0.28, 0.38, steepness + sampleGrain(x, y) * 0.06),
  );
}

/** Returns the colour of the ground that the ice has left: moraine, old snow and meltwater. */
function getForelandColor(palette: Palette, x: number, y: number, tone: number): Color {
  const hummock = sampleMoraine(x, y);
  const grain = sampleGrain(x / 2, y / 2);
  const gravel = sampleRamp(palette.stone, tone + 0.14 * hummock + grain * 0.05);
  const snowCover = smoothstep(0.26, 0.28, sampleOldSnow(x, y - x * 0.15) + grain * 0.03);
  const land = mixColors(gravel, sampleRamp(palette.snow, tone + 0.1), snowCover);

  const lakeDistance = getLakeDistance(x, y);
  const ripple = sampleRipples(x, y);
  const reflection =
    smoothstep(REFLECTION.bottom, REFLECTION.top, y) *
    (1 + sampleFlowBands(x + REFLECTION.rippleAmplitude * ripple, y));
  const shallowness = smoothstep(0.75, 1, lakeDistance);
  const water = sampleRamp(MELTWATER, 0.28 + reflection * 0.4 + shallowness * 0.3 + ripple * 0.08);
  return mixColors(land, water, smoothstep(1, 0.99, lakeDistance));
}

function createGlacierGround(scene: StageScene): Ground {
  const flow = buildCurveField(sampleSpline(parsePoints(FLOW_LINE)), WIDTH, LAYER_ROWS);
  const relief = buildIceRelief(scene, flow);
  const isIce = (x: number, y: number): boolean => {
    const { altitude, groundY } = relief(x, y);
    return altitude > getMoraineAltitude(x, groundY) + 2;
  };
  return {
    isBare: (x, y) => isIce(x, y) || getLakeDistance(x, y) < 1,
    getPathOpacity: (x, y) => (isIce(x, y) ? 0 : 1),
    adjustTone: (x, y, tone) => addUndulation(x, y, tone) * lerp(0.74, 1, relief(x, y).exposure),
    getColor: (palette, x, y, tone) =>
      isIce(x, y)
        ? getIceColor(palette, flow, relief(x, y), { x, y })
        : getForelandColor(palette, x, y, tone),
  };
}

function createIceberg(placement: Placement, variant: number): SceneObject {
  const iceberg = createBoulder({
    ...placement,
    height: placement.height * (0.25 + variant ** 2),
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
      y: y + halfWidth * 0.2,
      radiusX: halfWidth,
      radiusY: halfWidth * 0.4,
      color: sampleRamp(MELTWATER, 0.9),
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
          createBoulder({ ...placement, height: placement.height * (0.2 + variant ** 5) }),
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
