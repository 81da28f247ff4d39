import { applyBrushStrokes } from '../../core/brush';
import { mixColors, parseRamp, sampleRamp, withAlpha } from '../../core/color';
import { parsePoints, type Point } from '../../core/geometry';
import { smoothstep } from '../../core/math';
import { PALETTES, type Palette } from '../../core/palette';
import { shadeRegion, strokePolyline, type Context } from '../../core/raster';
import { paintGlow } from '../../sky/atmosphere';
import { paintCumulus, paintStratus } from '../../sky/clouds';
import { paintSky, paintStars, SKY_BRUSH } from '../../sky/sky';
import { paintMountain } from '../../terrain/mountain';
import { buildMountain } from '../../terrain/mountainGeometry';
import { createCairn } from '../../terrain/stone';
import { paintSlopes } from '../slopes';
import { createCrags, createSnowSlope, createTrackPainter, SNOWLIT_STONE_RAMP } from '../snow';
import { LAYER_ROWS, WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.dawn,
  stone: SNOWLIT_STONE_RAMP,
  sky: parseRamp('#56649a #6c70a4 #9484ae #c898ac #eeb0a2 #fccca2 #ffe6b4'),
  grass: parseRamp('#56629c #7880b4 #a8a2c8 #e8c0c0 #fcdcc6 #fff2dc'),
};
const PEAK: Point = { x: 610, y: 760 };
const RIDGES = [
  '610,760,0 540,820,0 450,880,10 350,1040,30 270,1090,20 190,1060,0 80,1220,0 -80,1340,-20',
  '610,760,0 680,815,10 760,950,30 850,990,30 970,1160,60 1060,1190,50 1250,1380,0',
  '610,760,0 640,900,-130 740,1080,-290 790,1290,-470 880,1520,-680 900,1900,-950',
  '450,880,10 410,1080,-200 330,1290,-420 340,1500,-650 260,1950,-1000',
  '190,1060,0 160,1260,-220 60,1480,-450 40,1900,-780',
  '850,990,30 930,1220,-200 1040,1440,-420 1100,1880,-760',
  '740,1080,-290 620,1380,-600 600,1900,-1050',
];
const DISTANT_RIDGES = [
  '-80,1190 40,1110 150,1180 330,1260',
  '860,1230 1010,1110 1090,1060 1160,1120 1260,1150',
];
/** `x,y,height` of each cloud around the foot of the peak, from far to near. */
const CLOUDS =
  '1130,1640,150 20,1680,150 1090,1850,160 100,1900,140 960,2040,140 -20,2120,160 1150,2230,170';
const TRODDEN_SNOW = { widths: [70, 58, 48, 40, 32], opacity: 0.2, tone: 0.85 };
const CLOUD_SEA = {
  top: 1560,
  opaqueY: 1880,
  bottom: 2500,
  shadeTone: 0.25,
  shadeEdges: [1750, 2300],
} as const;
const PEAK_STROKES = { angle: 0.9, summitMargin: 30 };
const CAIRN_OFFSET_Y = 22;

function paintSummitSky(context: Context): void {
  paintSky(context, PALETTE, {
    top: -420,
    bottom: 2500,
    fadeHeight: 420,
    stopRows: [-100, 180, 420, 640, 850, 1040, 1250],
  });
  paintStratus(context, PALETTE, { x: 960, y: 620, width: 760, height: 40, opacity: 0.55 });
  paintStratus(context, PALETTE, { x: 150, y: 800, width: 760, height: 38, opacity: 0.7 });
  applyBrushStrokes(context, { ...SKY_BRUSH, top: 0, bottom: 1400, opacity: 0.5, jitter: 0.02 });
  paintStars(context, { count: 50, bottom: 420 });
  paintGlow(context, { ...PEAK, radiusX: 300, radiusY: 240, color: PALETTE.glow, opacity: 0.45 });
}

function paintPeak(context: Context): void {
  paintMountain(
    context,
    PALETTE,
    buildMountain({
      ridges: DISTANT_RIDGES,
      baseY: 1340,
      seed: 2,
      canvasWidth: WIDTH,
      frontDepth: 240,
    }),
    { haze: 0.5 },
  );
  paintMountain(
    context,
    { ...PALETTE, snow: PALETTE.grass },
    buildMountain({
      ridges: RIDGES,
      baseY: 1900,
      seed: 4,
      canvasWidth: WIDTH,
      frontDepth: 1200,
      spurRadius: 600,
      spurProbability: 0.3,
    }),
    { snowLine: 0.3, mistLine: 0.5, snowBias: 0.16 },
  );
  applyBrushStrokes(context, {
    top: PEAK.y,
    bottom: 2100,
    length: 44,
    thickness: 10,
    jitter: 0.025,
    getAngle: (x) => (x < PEAK.x ? -PEAK_STROKES.angle : PEAK_STROKES.angle),
    isInside: (x, y) => y > PEAK.y + PEAK_STROKES.summitMargin + Math.abs(x - PEAK.x),
  });
}

function paintCloudSea(context: Context): void {
  shadeRegion(context, CLOUD_SEA, (_x, y) =>
    withAlpha(
      mixColors(
        PALETTE.mist,
        sampleRamp(PALETTE.grass, CLOUD_SEA.shadeTone),
        smoothstep(...CLOUD_SEA.shadeEdges, y),
      ),
      smoothstep(CLOUD_SEA.top, CLOUD_SEA.opaqueY, y),
    ),
  );
  for (const { x, y, z: height } of parsePoints(CLOUDS)) {
    paintCumulus(context, PALETTE, { x, y, width: 720, height, fade: 0.75, opacity: 0.9 });
  }
}

/** Softens the gullies along the route, so that the footprints and markers stand out. */
function paintTroddenSnow({ context, route }: StageScene): void {
  const samples = route.filter(({ y }) => y < CLOUD_SEA.opaqueY);
  const color = withAlpha(sampleRamp(PALETTE.grass, TRODDEN_SNOW.tone), TRODDEN_SNOW.opacity);
  for (const width of TRODDEN_SNOW.widths) strokePolyline(context, samples, { color, width });
}

function paintSummit(scene: StageScene): void {
  const { context } = scene;
  const snow = createSnowSlope(scene);

  paintSummitSky(context);
  paintPeak(context);
  paintCloudSea(context);
  paintTroddenSnow(scene);
  createCairn({ x: PEAK.x, y: PEAK.y + CAIRN_OFFSET_Y, height: 104 }).paint(context, PALETTES.dawn);
  paintSlopes(scene, [
    {
      ...snow,
      crest: '0,2260 250,2030 520,1860 760,1770 950,1930 1170,2200',
      roughness: 12,
      mistOpacity: 0,
      falloff: 480,
      hollowTone: 0.3,
    },
    {
      ...snow,
      crest: '0,2480 300,2520 650,2470 950,2380 1170,2400',
      objects: createCrags('40,2680,260 190,2660,130 1130,2980,290 970,2990,150'),
    },
  ]);
  createTrackPainter(scene, { top: PEAK.y, bottom: LAYER_ROWS.bottom })(context, PALETTE);
}

export const SUMMIT: Stage = {
  series: 'main',
  stepCount: 29,
  cloudShadow: 0,
  palette: PALETTE,
  route: `940,3200 600,3100 230,3020 160,2830 470,2720 870,2650 1010,2470 720,2340 400,2280 320,2100
    550,1980 780,1860 740,1680 470,1570 440,1400 670,1280 690,1120 550,1000 600,860`,
  landmark: { x: 610, y: 940, size: 720 },
  paint: paintSummit,
};
