import { sampleRamp, withAlpha } from '../core/color';
import type { Ellipse } from '../core/geometry';
import { createRandom, lerp } from '../core/math';
import type { Palette } from '../core/palette';
import { fillEllipse, strokePolyline, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/sceneObject';

import { paintGrassTuft } from './grass';

const FERN = {
  frondCount: 9,
  leafletCount: 13,
  maxAngle: 1.25,
  lengthRange: [0.9, 1.4],
  toneRange: [0.35, 0.7],
  sideLightGain: 0.12,
  shadowRatio: 0.6,
} as const;
const REED = {
  stemCount: 7,
  headProbability: 0.12,
  leafLengthRatio: 0.6,
  leafToneRange: [0.25, 0.6],
  rootOffsetRange: [-0.2, 0.2],
  leanRange: [-0.08, 0.24],
  heightRange: [0.6, 1.1],
  bendX: 0.3,
  bendY: 0.55,
  stemToneRange: [0.3, 1],
  stemWidth: 1.7,
  headToneRange: [0.3, 0.7],
  halfWidthRatio: 0.2,
} as const;
const LILY = {
  areaPerPad: 190,
  minRadius: 7,
  maxRadius: 16,
  blossomProbability: 0.16,
  aspect: 0.36,
  toneRange: [0.5, 0.9],
  blossomHeight: 3,
} as const;
const FROND = { curveExponent: 1.2, uprightRise: 0.6, baseRise: 0.65, droop: 0.55 };
const LEAFLET = {
  lengthRatio: 0.16,
  startPhase: 0.15,
  phaseSpan: 0.8,
  widthRatio: 0.028,
  baseRotation: 0.5,
  rotationGain: 1.1,
  tipToneGain: 0.25,
};
const REED_REFLECTION = { lengthRatio: 0.6, tone: 0.1, opacity: 0.14, width: 4 };
const HEATHER = {
  sprigCount: 110,
  leafTone: 0.22,
  topLightGain: 0.5,
  spread: 1.6,
  radiusXRange: [1.2, 2.4],
  radiusYRange: [2.5, 5.5],
  splay: 0.6,
} as const;
const HEATHER_BLOOM = {
  jitterRange: [-0.25, 0.25],
  minHeight: 0.3,
  baseTone: 1.15,
  heightGain: 0.7,
  sideGain: 0.2,
} as const;
const LILY_SHADOW = { offsetY: 2, tone: 0.1, opacity: 0.5 };

export function createFern(fern: Placement): SceneObject {
  const { x, y, height, toneOffset = 0 } = fern;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(fern));
    for (let frond = 0; frond < FERN.frondCount; frond++) {
      const angle = lerp(-FERN.maxAngle, FERN.maxAngle, (frond + random()) / FERN.frondCount);
      const length = height * random(...FERN.lengthRange);
      const tone =
        random(...FERN.toneRange) + angle * palette.light.x * FERN.sideLightGain + toneOffset;
      for (let leaflet = 1; leaflet <= FERN.leafletCount; leaflet++) {
        const t = leaflet / FERN.leafletCount;
        const pair = {
          x: x + Math.sin(angle) * length * t ** FROND.curveExponent,
          y:
            y -
            length * t * (Math.cos(angle) * FROND.uprightRise + FROND.baseRise - t * FROND.droop),
          radiusX:
            length *
            LEAFLET.lengthRatio *
            Math.sin((LEAFLET.startPhase + t * LEAFLET.phaseSpan) * Math.PI),
          radiusY: length * LEAFLET.widthRatio,
          rotation: angle * (LEAFLET.baseRotation + t * LEAFLET.rotationGain),
        };
        fillEllipse(context, pair, sampleRamp(palette.leaf, tone + t * LEAFLET.tipToneGain));
      }
    }
  };
  return { x, y, height: height * FERN.shadowRatio, halfWidth: height * FERN.shadowRatio, paint };
}

export function createReeds(reeds: Placement): SceneObject {
  const { x, y, height, toneOffset = 0 } = reeds;
  const paint = (context: Context, palette: Palette): void => {
    const seed = getSeed(reeds);
    const random = createRandom(seed);
    paintGrassTuft(context, palette.leaf, {
      x,
      y,
      length: height * REED.leafLengthRatio,
      tone: random(...REED.leafToneRange),
      seed,
    });
    for (let index = 0; index < REED.stemCount; index++) {
      const root = { x: x + height * random(...REED.rootOffsetRange), y };
      const tip = {
        x: root.x + height * random(...REED.leanRange),
        y: y - height * random(...REED.heightRange),
      };
      strokePolyline(
        context,
        [root, { x: tip.x, y: y + (y - tip.y) * REED_REFLECTION.lengthRatio }],
        {
          color: withAlpha(sampleRamp(palette.leaf, REED_REFLECTION.tone), REED_REFLECTION.opacity),
          width: REED_REFLECTION.width,
        },
      );
      const middle = { x: lerp(root.x, tip.x, REED.bendX), y: lerp(root.y, tip.y, REED.bendY) };
      strokePolyline(context, [root, middle, tip], {
        color: sampleRamp(palette.larch, random(...REED.stemToneRange) + toneOffset),
        width: REED.stemWidth,
      });
      if (random() < REED.headProbability) {
        fillEllipse(
          context,
          { ...tip, radiusX: 2.4, radiusY: 8, rotation: 0.2 },
          sampleRamp(palette.wood, random(...REED.headToneRange)),
        );
      }
    }
  };
  return { x, y, height: height / 2, halfWidth: height * REED.halfWidthRatio, paint };
}

/** A low cushion of sprigs in the colours of `palette.flower`, from its last to its first. */
export function createHeather(heather: Placement): SceneObject {
  const { x, y, height } = heather;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(heather));
    for (let index = 0; index < HEATHER.sprigCount; index++) {
      const u = random(-1, 1);
      const v = random() * Math.sqrt(1 - u * u);
      const isInBloom = v + random(...HEATHER_BLOOM.jitterRange) > HEATHER_BLOOM.minHeight;
      const color = isInBloom
        ? sampleRamp(
            palette.flower,
            HEATHER_BLOOM.baseTone - v * HEATHER_BLOOM.heightGain + u * HEATHER_BLOOM.sideGain,
          )
        : sampleRamp(palette.grass, HEATHER.leafTone + v * HEATHER.topLightGain);
      const sprig = {
        x: x + u * height * HEATHER.spread,
        y: y - v * height,
        radiusX: random(...HEATHER.radiusXRange),
        radiusY: random(...HEATHER.radiusYRange),
        rotation: u * HEATHER.splay,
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
    const pad = { x, y, radiusX, radiusY: radiusX * LILY.aspect };
    fillEllipse(
      context,
      { ...pad, y: y + LILY_SHADOW.offsetY },
      withAlpha(sampleRamp(palette.leaf, LILY_SHADOW.tone), LILY_SHADOW.opacity),
    );
    fillEllipse(context, pad, sampleRamp(palette.leaf, random(...LILY.toneRange)));
    if (random() < LILY.blossomProbability) {
      fillEllipse(
        context,
        { x, y: y - LILY.blossomHeight, radiusX: 5, radiusY: 3.5 },
        sampleRamp(palette.flower, 0),
      );
    }
  }
}
