import { paintGrassTuft } from './grass';
import { sampleRamp, withAlpha } from '../core/color';
import type { Ellipse } from '../core/geometry';
import { createRandom, lerp } from '../core/math';
import type { Palette } from '../core/palette';
import { fillEllipse, strokePolyline, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/scene-object';

const FERN = { frondCount: 9, leafletCount: 13, maxAngle: 1.25 };
const REED = { stemCount: 7, headProbability: 0.12 };
const HEATHER_SPRIG_COUNT = 110;
const LILY = { areaPerPad: 190, minRadius: 7, maxRadius: 16, blossomProbability: 0.16 };

export function createFern(fern: Placement): SceneObject {
  const { x, y, height, toneOffset = 0 } = fern;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(fern));
    for (let frond = 0; frond < FERN.frondCount; frond++) {
      const angle = lerp(-FERN.maxAngle, FERN.maxAngle, (frond + random()) / FERN.frondCount);
      const length = height * random(0.9, 1.4);
      const tone = random(0.35, 0.7) + angle * palette.light.x * 0.12 + toneOffset;
      for (let leaflet = 1; leaflet <= FERN.leafletCount; leaflet++) {
        const t = leaflet / FERN.leafletCount;
        const pair = {
          x: x + Math.sin(angle) * length * t ** 1.2,
          y: y - length * t * (Math.cos(angle) * 0.6 + 0.65 - t * 0.55),
          radiusX: length * 0.16 * Math.sin((0.15 + t * 0.8) * Math.PI),
          radiusY: length * 0.028,
          rotation: angle * (0.5 + t * 1.1),
        };
        fillEllipse(context, pair, sampleRamp(palette.leaf, tone + t * 0.25));
      }
    }
  };
  return { x, y, height: height * 0.6, halfWidth: height * 0.6, paint };
}

export function createReeds(reeds: Placement): SceneObject {
  const { x, y, height, toneOffset = 0 } = reeds;
  const paint = (context: Context, palette: Palette): void => {
    const seed = getSeed(reeds);
    const random = createRandom(seed);
    paintGrassTuft(context, palette.leaf, {
      x,
      y,
      length: height * 0.6,
      tone: random(0.25, 0.6),
      seed,
    });
    for (let index = 0; index < REED.stemCount; index++) {
      const root = { x: x + height * random(-0.2, 0.2), y };
      const tip = { x: root.x + height * random(-0.08, 0.24), y: y - height * random(0.6, 1.1) };
      strokePolyline(context, [root, { x: tip.x, y: y + (y - tip.y) * 0.6 }], {
        color: withAlpha(sampleRamp(palette.leaf, 0.1), 0.14),
        width: 4,
      });
      const middle = { x: lerp(root.x, tip.x, 0.3), y: lerp(root.y, tip.y, 0.55) };
      strokePolyline(context, [root, middle, tip], {
        color: sampleRamp(palette.larch, random(0.3, 1) + toneOffset),
        width: 1.7,
      });
      if (random() < REED.headProbability) {
        fillEllipse(
          context,
          { ...tip, radiusX: 2.4, radiusY: 8, rotation: 0.2 },
          sampleRamp(palette.wood, random(0.3, 0.7)),
        );
      }
    }
  };
  return { x, y, height: height / 2, halfWidth: height * 0.2, paint };
}

/** A low cushion of sprigs in the colours of `palette.flower`, from its last to its first. */
export function createHeather(heather: Placement): SceneObject {
  const { x, y, height } = heather;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(heather));
    for (let index = 0; index < HEATHER_SPRIG_COUNT; index++) {
      const u = random(-1, 1);
      const v = random() * Math.sqrt(1 - u * u);
      const isInBloom = v + random(-0.25, 0.25) > 0.3;
      const color = isInBloom
        ? sampleRamp(palette.flower, 1.15 - v * 0.7 + u * 0.2)
        : sampleRamp(palette.grass, 0.22 + v * 0.5);
      const sprig = {
        x: x + u * height * 1.6,
        y: y - v * height,
        radiusX: random(1.2, 2.4),
        radiusY: random(2.5, 5.5),
        rotation: u * 0.6,
      };
      fillEllipse(context, sprig, color);
    }
  };
  return { x, y, height, halfWidth: height, paint };
}

export function paintLilyPads(context: Context, palette: Palette, bed: Ellipse): void {
  const random = createRandom(getSeed(bed));
  for (let index = 0; index < (bed.radiusX * bed.radiusY) / LILY.areaPerPad; index++) {
    const x = bed.x + bed.radiusX * (random() - random());
    const y = bed.y + bed.radiusY * (random() - random());
    const radiusX = random(LILY.minRadius, LILY.maxRadius);
    const pad = { x, y, radiusX, radiusY: radiusX * 0.36 };
    fillEllipse(context, { ...pad, y: y + 2 }, withAlpha(sampleRamp(palette.leaf, 0.1), 0.5));
    fillEllipse(context, pad, sampleRamp(palette.leaf, random(0.5, 0.9)));
    if (random() < LILY.blossomProbability) {
      fillEllipse(
        context,
        { x, y: y - 3, radiusX: 5, radiusY: 3.5 },
        sampleRamp(palette.flower, 0),
      );
    }
  }
}
