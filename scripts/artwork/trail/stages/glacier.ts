import { mixColors, parseHex, parseRamp, sampleRamp, type Color } from '../../core/color';
import { buildCurveField, type CurveField } from '../../core/curve-field';
import { getEllipseDistance, parsePoints, sampleSpline, type Ellipse } from '../../core/geometry';
import { clamp, lerp, smoothstep } from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type Placement, type SceneObject } from '../../core/scene-object';
import type { Ground } from '../../terrain/hill-types';
import { quantizeAltitude, type Relief } from '../../terrain/relief';
import { addWake } from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, buildStageRelief, paintSlopes } from '../slopes';
import { createRoutePoles, createTrackPainter } from '../snow';
import { LAYER_ROWS, WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.day,
  light: { x: -0.76, y: 0.56, z: -0.3 },
  stone: parseRamp('#252f48 #4c5c78 #9498a2 #e4dccc'),
  path: parseRamp('#4c5870 #8a8e9a #c8c2b6 #f0e8d6'),
  snow: parseRamp('#5f8cba #9cc0dc #e2eef0 #fffcf2'),
  mist: parseHex('#d8e8ee'),
};
const ICE = parseRamp('#12345c #1c6494 #3fa2c4 #92d6e0 #e4f8f4');
const MELTWATER = parseRamp('#2a6c88 #48a0b0 #86ccc8 #d4f0e8');
/** `x,y,halfWidth` along the flow of the ice. */
const FLOW_LINE = '640,-900,1100 620,0,900 560,700,640 500,1250,520 440,1640,430';
const THICKNESS = 210;
const CLIFF_WIDTH = 60;
const CREVASSE = { depth: 70, routeClearance: 60 };
const LAKE: Ellipse = { x: 400, y: 2480, radiusX: 500, radiusY: 340 };
const CAVE: Ellipse = { x: 440, y: 2285, radiusX: 105, radiusY: 150 };

const sampleOutline = createNoise({ width: 210, height: 210 });
const sampleCrevasses = createNoise({ width: 520, height: 105, octaveCount: 2 });
const sampleFlowBands = createNoise({ width: 70, height: 1500 });
const sampleMoraine = createNoise({ width: 300, height: 260, octaveCount: 4 });
const sampleRipples = createNoise({ width: 200, height: 9 });

function getLakeDistance(x: number, y: number): number {
  return getEllipseDistance(LAKE, x, y) + 0.12 * sampleOutline(x, y * 3);
}

function buildIceRelief(scene: StageScene, flow: CurveField): Relief {
  const route = buildCurveField(scene.route, WIDTH, LAYER_ROWS);
  const getAltitude = (x: number, groundY: number): number => {
    const outline = sampleOutline(x, groundY);
    const distance = flow.getDistance(x, groundY);
    const serac = sampleVoronoi(x / 84 + outline * 0.4, groundY / 62);
    const inset =
      flow.getHalfWidth(x, groundY) - distance + 30 * outline + 26 * (serac.cellValue - 0.5);
    if (inset < 0) return -THICKNESS;
    const clearance =
      smoothstep(
        CREVASSE.routeClearance,
        CREVASSE.routeClearance * 2,
        route.getDistance(x, groundY),
      ) * smoothstep(100, 700, groundY);
    const arcY = groundY + (x - CAVE.x) ** 2 / 1500 + outline * 16 + serac.cellValue * 7;
    const crevasse = smoothstep(0.26, 0.46, sampleCrevasses(x, arcY) * clearance);
    const breakup = smoothstep(230, 60, inset) * clearance;
    const blocks = breakup * (serac.cellValue * 30 + 34 * smoothstep(0.2, 0, serac.edgeDistance));
    return (
      (THICKNESS - blocks - crevasse * CREVASSE.depth + outline * 9) *
        clamp(inset / CLIFF_WIDTH) ** 0.7 -
      THICKNESS
    );
  };
  return buildStageRelief(scene, {
    getAltitude,
    minAltitude: -THICKNESS,
    maxAltitude: 0,
    shadowDescent: 0.8,
  });
}

function createGlacierGround(scene: StageScene): Ground {
  const flow = buildCurveField(sampleSpline(parsePoints(FLOW_LINE)), WIDTH, LAYER_ROWS);
  const relief = buildIceRelief(scene, flow);
  const isIce = (x: number, y: number): boolean => relief(x, y).altitude > 2 - THICKNESS;
  const getIceColor = (palette: Palette, x: number, y: number): Color => {
    const { altitude, groundY, steepness, diffuse, exposure } = relief(x, y);
    const caveDistance = getEllipseDistance(CAVE, x, y) + 0.1 * sampleOutline(x * 4, y * 4);
    if (caveDistance < 1)
      return sampleRamp(
        ICE,
        quantizeAltitude(caveDistance ** 3, { stepHeight: 0.25, riserRatio: 0.4 }) * 0.36,
      );
    const band = sampleFlowBands(
      (flow.getOffset(x, Math.min(groundY, 1600)) / flow.getHalfWidth(x, groundY)) * 500,
      groundY,
    );
    const layering = sampleRipples(x, altitude / 2) * 0.07;
    const wall = sampleRamp(
      ICE,
      0.6 + diffuse * 0.3 * lerp(0.4, 1, exposure) + (altitude / THICKNESS) * 0.22 + layering,
    );
    const surfaceTone =
      (0.3 + diffuse * 0.85 + band * 0.16 - scene.getPath(x, y) * 0.14) * lerp(0.45, 1, exposure);
    const bareIce = smoothstep(200, 1900, y) * smoothstep(0.3, -0.4, band) * 0.7;
    const surface = mixColors(
      sampleRamp(palette.snow, surfaceTone),
      sampleRamp(ICE, surfaceTone + 0.12),
      bareIce,
    );
    return mixColors(surface, wall, smoothstep(0.15, 0.5, steepness));
  };
  return {
    isBare: (x, y) => isIce(x, y) || getLakeDistance(x, y) < 1,
    getPathOpacity: (x, y) => (isIce(x, y) ? 0 : 1),
    adjustTone: (x, y, tone) => addUndulation(x, y, tone) * lerp(0.62, 1, relief(x, y).exposure),
    getColor: (palette, x, y, tone): Color => {
      if (isIce(x, y)) return getIceColor(palette, x, y);
      const lakeDistance = getLakeDistance(x, y);
      const moraine = sampleRamp(
        palette.stone,
        tone + 0.14 * sampleMoraine(x, y * 2) + sampleGrain(x / 2, y / 2) * 0.05,
      );
      const reflection =
        smoothstep(LAKE.y + 60, CAVE.y - 60, y) *
        (0.4 + 0.4 * sampleFlowBands(x + 14 * sampleRipples(x, y), y));
      const water = sampleRamp(
        MELTWATER,
        0.28 + reflection + 0.3 * smoothstep(0.75, 1, lakeDistance) + 0.08 * sampleRipples(x, y),
      );
      return mixColors(moraine, water, smoothstep(1, 0.99, lakeDistance));
    },
  };
}

function createIceberg(placement: Placement, variant: number): SceneObject {
  return addWake(
    createBoulder({
      ...placement,
      height: placement.height * (0.25 + variant ** 3),
      aspect: 0.6,
      rampName: 'snow',
      toneOffset: 0.1,
    }),
  );
}

function paintGlacier(scene: StageScene): void {
  const iceRows = { top: 60, bottom: 1640 };
  paintSlopes(scene, [
    {
      crest: '0,130 300,90 650,40 950,70 1170,140',
      hollowTone: 0.56,
      grassDensity: 0,
      pebbleDensity: 0.6,
      haze: 0,
      ground: createGlacierGround(scene),
      paintSurface: createTrackPainter(scene, iceRows),
      objects: [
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
  palette: PALETTE,
  route: `880,3190,28 620,3090,28 660,2920,28 950,2790,28 1040,2520,28 1000,2240,28 1040,1960,28
    960,1700,28 680,1560,28 340,1470,28 180,1280,28 380,1100,28 740,1010,28 920,830,28 730,640,28
    380,550,28 190,370,28 330,170,28`,
  landmark: { x: 450, y: 2200, size: 820 },
  paint: paintGlacier,
};
