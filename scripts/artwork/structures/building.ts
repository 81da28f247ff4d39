import { sampleShingles, sampleWeathering } from './materials';
import { movePoint, paintPanel, type Panel } from './panel';
import { paintWall, type WallStyle } from './wall';
import { mixColors, sampleRamp, type Ramp } from '../core/color';
import type { Point } from '../core/geometry';
import { smoothstep, type Sampler } from '../core/math';
import type { Palette } from '../core/palette';
import { strokePolyline, type Context } from '../core/raster';
import { getSeed, type SceneObject } from '../core/scene-object';
import { paintSmoke } from '../sky/atmosphere';

const UP: Point = { x: 0, y: -1 };
const FORESHORTENING = 0.25;
const ROOF_TONE = { lit: 0.76, shaded: 0.36 };
/** Fractions of the gable width. */
const OVERHANG = 0.11;
const CHIMNEY = { width: 0.14, height: 0.24 };

export interface BuildingStyle extends WallStyle {
  roofRamp: Ramp;
  /** Fraction of the roof, from the ridge down, that `palette.grass` covers as turf or snow. */
  roofCover?: number;
}

/** (x, y) is the foot of the corner nearest to the viewer. */
export interface Building extends Point {
  style: BuildingStyle;
  gableWidth: number;
  wallHeight: number;
  /** Defaults to 1.3 gable widths. */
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
    const coverStart = 1 - roofCover * (1 + 0.3 * sampleWeathering(shiftedU, v));
    if (roofCover > 0 && v / panel.height > coverStart)
      return sampleRamp(palette.grass, tone + 0.2);
    const edgeShadow = smoothstep(4, 2, v) * 0.3;
    const ridgeLight = smoothstep(0.3, 1, v / panel.height) * 0.1;
    const color = sampleRamp(
      roofRamp,
      tone + sampleShingles(shiftedU, v) + ridgeLight - edgeShadow,
    );
    const moss = smoothstep(0.2, 0.6, sampleWeathering(shiftedU, v + panel.origin.y));
    return mixColors(color, sampleRamp(palette.grass, tone), moss * 0.45);
  });
}

function paintChimney(context: Context, palette: Palette, house: Building, origin: Point): void {
  const { gableAxis, lengthAxis } = getAxes(house);
  const width = house.gableWidth * CHIMNEY.width;
  const height = house.gableWidth * CHIMNEY.height;
  const style = { ...house.style, windowRatio: 0, hasIvy: false, storeyHeight: height / 3 };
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
  paintPanel(context, flue, () => sampleRamp(style.ramp, 0.1));
  if (house.chimney === 'smoking') paintSmoke(context, palette, flue.origin);
}

function paintHouse(context: Context, palette: Palette, house: Building): void {
  const {
    style,
    gableWidth,
    wallHeight,
    length = gableWidth * 1.3,
    pitch = 0.42,
    chimney = 'cold',
  } = house;
  const { gableAxis, lengthAxis } = getAxes(house);
  const seed = getSeed(house);
  const overhang = gableWidth * OVERHANG;
  const ridgeHeight = wallHeight + gableWidth * pitch;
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
  const nearRoof = createRoofPanel(1);
  const farRoof = createRoofPanel(-1);
  const isNearRoofLit = lengthAxis.x * palette.light.x > 0;
  const wall = { origin: house, vAxis: UP, style, seed };

  paintRoofPanel(context, palette, farRoof, {
    style,
    tone: isNearRoofLit ? ROOF_TONE.shaded : ROOF_TONE.lit,
  });
  paintWall(context, palette, { ...wall, uAxis: lengthAxis, width: length, height: wallHeight });
  paintWall(context, palette, {
    ...wall,
    uAxis: gableAxis,
    width: gableWidth,
    height: ridgeHeight,
    taperStart: wallHeight,
    hasDoor: true,
  });
  paintRoofPanel(context, palette, nearRoof, {
    style,
    tone: isNearRoofLit ? ROOF_TONE.lit : ROOF_TONE.shaded,
  });
  const verge = [farRoof.origin, apex, nearRoof.origin];
  const fascia = verge.map((point) => movePoint(point, UP, -overhang / 4));
  strokePolyline(context, fascia, { color: sampleRamp(palette.wood, 0.15), width: overhang / 3 });
  strokePolyline(context, verge, {
    color: sampleRamp(style.roofRamp, ROOF_TONE.lit),
    width: overhang / 4,
  });
  if (chimney !== 'none') {
    paintChimney(
      context,
      palette,
      house,
      movePoint(
        movePoint(apex, lengthAxis, length * 0.7),
        nearRoof.vAxis,
        -gableWidth * CHIMNEY.width,
      ),
    );
  }
}

/** A house with a gabled roof. */
export function createHouse(house: Building): SceneObject {
  const { x, y, gableWidth, wallHeight } = house;
  return {
    x,
    y,
    height: wallHeight + gableWidth * 0.8,
    halfWidth: gableWidth,
    paint: (context, palette) => paintHouse(context, palette, house),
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
  const sampleTexture: Sampler = (u, v) => {
    const belfryV = (v - wallHeight) / width + 0.6;
    const archU = Math.abs(Math.abs(u / width - 0.5) - 0.18);
    const isArch = belfryV > -0.35 && Math.hypot(archU, Math.max(0, belfryV)) < 0.12;
    const isStringCourse = (wallHeight - v) % (width * 1.1) < 4;
    return isArch ? -1 : style.sampleTexture(u, v) - (isStringCourse ? 0.2 : 0);
  };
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
