import { mixColors, sampleRamp, type Ramp } from '../core/color';
import type { Point } from '../core/geometry';
import { centerOnZero, smoothstep, type Sampler } from '../core/math';
import type { Palette } from '../core/palette';
import { strokePolyline, type Context } from '../core/raster';
import { getSeed, type SceneObject } from '../core/sceneObject';
import { paintSmoke } from '../sky/atmosphere';

import { sampleShingles, sampleWeathering } from './materials';
import { movePoint, paintPanel, type Panel } from './panel';
import { paintWall, type WallStyle } from './wall';

const UP: Point = { x: 0, y: -1 };
const FORESHORTENING = 0.25;
const ROOF_TONE = { lit: 0.76, shaded: 0.36 };
/** Fractions of the gable width. */
const OVERHANG = 0.11;
const CHIMNEY = { width: 0.14, height: 0.24 };
const ROOF = {
  coverVariation: 0.3,
  coverToneOffset: 0.2,
  edgeShadowEdges: [4, 2],
  edgeDarkness: 0.3,
  ridgeLightEdges: [0.3, 1],
  ridgeLightGain: 0.1,
  mossEdges: [0.2, 0.6],
  mossOpacity: 0.45,
} as const;
const CHIMNEY_STOREY_COUNT = 3;
const FLUE_TONE = 0.1;
const ROOF_SHADOW_HEIGHT_RATIO = 0.8;
const DEFAULT_LENGTH_RATIO = 1.3;
const FASCIA_TONE = 0.15;
const CHIMNEY_RIDGE_POSITION = 0.7;
/** In tower widths. */
const BELFRY = { topOffset: 0.6, archOffset: 0.18, sillLevel: -0.35, archRadius: 0.12 };
const STRING_COURSE = { spacingRatio: 1.1, height: 4, darkness: 0.2 };
const ARCH_TONE_OFFSET = -1;

export interface BuildingStyle extends WallStyle {
  roofRamp: Ramp;
  /** Fraction of the roof, from the ridge down, that `palette.grass` covers as turf or snow. */
  roofCover?: number;
}

/** (x, y) is the foot of the corner nearest to the viewer. */
interface Building extends Point {
  style: BuildingStyle;
  gableWidth: number;
  wallHeight: number;
  /** Defaults to `DEFAULT_LENGTH_RATIO` gable widths. */
  length?: number;
  /** Roof height divided by gable width. */
  pitch?: number;
  gableSide?: 'left' | 'right';
  /** Angle between the gable wall and the picture plane, in radians. */
  yaw?: number;
  chimney?: 'none' | 'cold' | 'smoking';
}

interface Axes {
  gableAxis: Point;
  lengthAxis: Point;
}

function getAxes({ gableSide = 'left', yaw = 0.6 }: Building): Axes {
  const side = gableSide === 'left' ? -1 : 1;
  return {
    gableAxis: { x: side * Math.cos(yaw), y: -Math.sin(yaw) * FORESHORTENING },
    lengthAxis: { x: -side * Math.sin(yaw), y: -Math.cos(yaw) * FORESHORTENING },
  };
}

function paintRoofPanel(
  context: Context,
  palette: Palette,
  panel: Panel,
  { style, tone }: { style: BuildingStyle; tone: number },
): void {
  const { roofRamp, roofCover = 0 } = style;
  paintPanel(context, panel, (u, v) => {
    const shiftedU = u + panel.origin.x;
    const coverStart = 1 - roofCover * (1 + ROOF.coverVariation * sampleWeathering(shiftedU, v));
    if (roofCover > 0 && v / panel.height > coverStart)
      return sampleRamp(palette.grass, tone + ROOF.coverToneOffset);
    const edgeShadow = smoothstep(...ROOF.edgeShadowEdges, v) * ROOF.edgeDarkness;
    const ridgeLight = smoothstep(...ROOF.ridgeLightEdges, v / panel.height) * ROOF.ridgeLightGain;
    const color = sampleRamp(
      roofRamp,
      tone + sampleShingles(shiftedU, v) + ridgeLight - edgeShadow,
    );
    const moss = smoothstep(...ROOF.mossEdges, sampleWeathering(shiftedU, v + panel.origin.y));
    return mixColors(color, sampleRamp(palette.grass, tone), moss * ROOF.mossOpacity);
  });
}

function paintChimney(context: Context, palette: Palette, house: Building, origin: Point): void {
  const { gableAxis, lengthAxis } = getAxes(house);
  const width = house.gableWidth * CHIMNEY.width;
  const height = house.gableWidth * CHIMNEY.height;
  const style = {
    ...house.style,
    windowRatio: 0,
    hasIvy: false,
    storeyHeight: height / CHIMNEY_STOREY_COUNT,
  };
  for (const uAxis of [gableAxis, lengthAxis]) {
    paintWall(context, palette, { origin, uAxis, vAxis: UP, width, height, style, seed: 0 });
  }
  const flue = {
    origin: movePoint(origin, UP, height),
    uAxis: gableAxis,
    vAxis: lengthAxis,
    width,
    height: width,
  };
  paintPanel(context, flue, () => sampleRamp(style.ramp, FLUE_TONE));
  if (house.chimney === 'smoking') paintSmoke(context, palette, flue.origin);
}

interface Roof {
  /** The end of the ridge above the visible gable. */
  apex: Point;
  near: Panel;
  far: Panel;
  overhang: number;
}

function getHouseDimensions(house: Building): {
  length: number;
  pitch: number;
  ridgeHeight: number;
} {
  const {
    gableWidth,
    wallHeight,
    length = gableWidth * DEFAULT_LENGTH_RATIO,
    pitch = 0.42,
  } = house;
  return { length, pitch, ridgeHeight: wallHeight + gableWidth * pitch };
}

function buildRoof(house: Building): Roof {
  const { gableWidth } = house;
  const { length, pitch, ridgeHeight } = getHouseDimensions(house);
  const { gableAxis, lengthAxis } = getAxes(house);
  const overhang = gableWidth * OVERHANG;
  const gableTop = movePoint(movePoint(house, gableAxis, gableWidth / 2), UP, ridgeHeight);
  const apex = movePoint(gableTop, lengthAxis, -overhang);
  const createRoofPanel = (direction: number): Panel => {
    const vAxis = { x: direction * gableAxis.x, y: direction * gableAxis.y - 2 * pitch };
    const height = gableWidth / 2 + overhang;
    return {
      origin: movePoint(apex, vAxis, -height),
      uAxis: lengthAxis,
      vAxis,
      width: length + 2 * overhang,
      height,
    };
  };
  return { apex, near: createRoofPanel(1), far: createRoofPanel(-1), overhang };
}

function paintHouseWalls(context: Context, palette: Palette, house: Building): void {
  const { style, gableWidth, wallHeight } = house;
  const { length, ridgeHeight } = getHouseDimensions(house);
  const { gableAxis, lengthAxis } = getAxes(house);
  const wall = { origin: house, vAxis: UP, style, seed: getSeed(house) };
  paintWall(context, palette, { ...wall, uAxis: lengthAxis, width: length, height: wallHeight });
  paintWall(context, palette, {
    ...wall,
    uAxis: gableAxis,
    width: gableWidth,
    height: ridgeHeight,
    taperStart: wallHeight,
    hasDoor: true,
  });
}

/** Paints the edge of `roof` above the gable, and the fascia board below that edge. */
function paintVerge(context: Context, palette: Palette, roof: Roof, roofRamp: Ramp): void {
  const vergeWidth = roof.overhang / 4;
  const fasciaWidth = roof.overhang / 3;
  const verge = [roof.far.origin, roof.apex, roof.near.origin];
  const fascia = verge.map((point) => movePoint(point, UP, -vergeWidth));
  strokePolyline(context, fascia, {
    color: sampleRamp(palette.wood, FASCIA_TONE),
    width: fasciaWidth,
  });
  strokePolyline(context, verge, { color: sampleRamp(roofRamp, ROOF_TONE.lit), width: vergeWidth });
}

function paintHouse(context: Context, palette: Palette, house: Building): void {
  const { style, gableWidth, chimney = 'cold' } = house;
  const { length } = getHouseDimensions(house);
  const { lengthAxis } = getAxes(house);
  const roof = buildRoof(house);
  const isNearRoofLit = lengthAxis.x * palette.light.x > 0;
  const nearTone = isNearRoofLit ? ROOF_TONE.lit : ROOF_TONE.shaded;
  const farTone = isNearRoofLit ? ROOF_TONE.shaded : ROOF_TONE.lit;

  paintRoofPanel(context, palette, roof.far, { style, tone: farTone });
  paintHouseWalls(context, palette, house);
  paintRoofPanel(context, palette, roof.near, { style, tone: nearTone });
  paintVerge(context, palette, roof, style.roofRamp);
  if (chimney === 'none') return;
  const ridgePoint = movePoint(roof.apex, lengthAxis, length * CHIMNEY_RIDGE_POSITION);
  const chimneyFoot = movePoint(ridgePoint, roof.near.vAxis, -gableWidth * CHIMNEY.width);
  paintChimney(context, palette, house, chimneyFoot);
}

/** A house with a gabled roof. */
export function createHouse(house: Building): SceneObject {
  const { x, y, gableWidth, wallHeight } = house;
  return {
    x,
    y,
    height: wallHeight + gableWidth * ROOF_SHADOW_HEIGHT_RATIO,
    halfWidth: gableWidth,
    paint: (context, palette) => paintHouse(context, palette, house),
  };
}

/** Adds belfry arches and string courses to the wall texture of `tower`. */
function createTowerTexture(tower: Building): Sampler {
  const { style, gableWidth: width, wallHeight } = tower;
  return (u, v) => {
    const belfryV = (v - wallHeight) / width + BELFRY.topOffset;
    const archU = Math.abs(Math.abs(centerOnZero(u / width)) - BELFRY.archOffset);
    const isArch =
      belfryV > BELFRY.sillLevel && Math.hypot(archU, Math.max(0, belfryV)) < BELFRY.archRadius;
    const isStringCourse =
      (wallHeight - v) % (width * STRING_COURSE.spacingRatio) < STRING_COURSE.height;
    return isArch
      ? ARCH_TONE_OFFSET
      : style.sampleTexture(u, v) - (isStringCourse ? STRING_COURSE.darkness : 0);
  };
}

/** A square tower with an open belfry and a pyramidal spire. */
export function createTower(tower: Building): SceneObject {
  const { x, y, style, gableWidth: width, wallHeight, pitch = 1.6 } = tower;
  const { gableAxis, lengthAxis } = getAxes(tower);
  const overhang = width * OVERHANG;
  const diagonal = movePoint(gableAxis, lengthAxis, 1);
  const wallTop = movePoint(tower, UP, wallHeight);
  const eaves = movePoint(wallTop, diagonal, -overhang);
  const spireHeight = width * pitch;
  const apex = movePoint(movePoint(wallTop, diagonal, width / 2), UP, spireHeight);
  const sampleTexture = createTowerTexture(tower);
  const paint = (context: Context, palette: Palette): void => {
    for (const uAxis of [gableAxis, lengthAxis]) {
      paintWall(context, palette, {
        origin: tower,
        uAxis,
        vAxis: UP,
        width,
        height: wallHeight,
        style: { ...style, sampleTexture, windowRatio: 0 },
        seed: 0,
      });
    }
    for (const uAxis of [gableAxis, lengthAxis]) {
      const middle = movePoint(eaves, uAxis, width / 2 + overhang);
      const vAxis = { x: (apex.x - middle.x) / spireHeight, y: (apex.y - middle.y) / spireHeight };
      const panel = {
        origin: eaves,
        uAxis,
        vAxis,
        width: width + 2 * overhang,
        height: spireHeight,
        taperStart: 0,
      };
      const tone = uAxis.x * palette.light.x > 0 ? ROOF_TONE.lit : ROOF_TONE.shaded / 2;
      paintRoofPanel(context, palette, panel, { style, tone });
    }
  };
  return { x, y, height: wallHeight + spireHeight, halfWidth: width, paint };
}
