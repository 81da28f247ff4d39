import { sampleRamp, toCss, type Ramp } from '../core/color';
import type { Point } from '../core/geometry';
import { createRandom } from '../core/math';
import type { Context } from '../core/raster';

const BLADE_COUNT = 6;
const BLADE = {
  minHalfWidth: 0.5,
  halfWidthGain: 0.032,
  rootOffsetRange: [-0.3, 0.3],
  heightRange: [0.45, 1.15],
  splay: 1.1,
  bendRange: [-0.15, 0.45],
  rootDepthRange: [0, 4],
  toneRange: [-0.05, 0.07],
} as const;
const LEFT_CONTROL_POINT = { bendRatio: 0.2, heightRatio: 0.65 };
const RIGHT_CONTROL_POINT = { bendRatio: 0.25, heightRatio: 0.55 };

interface GrassTuft extends Point {
  length: number;
  tone: number;
  seed: number;
}

export function paintGrassTuft(
  context: Context,
  ramp: Ramp,
  { x, y, length, tone, seed }: GrassTuft,
): void {
  const random = createRandom(seed);
  const halfWidth = BLADE.minHalfWidth + length * BLADE.halfWidthGain;
  for (let index = 0; index < BLADE_COUNT; index++) {
    const rootX = x + length * random(...BLADE.rootOffsetRange);
    const height = length * random(...BLADE.heightRange);
    const bend = (rootX - x) * BLADE.splay + height * random(...BLADE.bendRange);
    context.beginPath();
    context.moveTo(rootX - halfWidth, y);
    context.quadraticCurveTo(
      rootX - halfWidth + bend * LEFT_CONTROL_POINT.bendRatio,
      y - height * LEFT_CONTROL_POINT.heightRatio,
      rootX + bend,
      y - height,
    );
    context.quadraticCurveTo(
      rootX + halfWidth + bend * RIGHT_CONTROL_POINT.bendRatio,
      y - height * RIGHT_CONTROL_POINT.heightRatio,
      rootX + halfWidth,
      y + random(...BLADE.rootDepthRange),
    );
    context.fillStyle = toCss(sampleRamp(ramp, tone + random(...BLADE.toneRange)));
    context.fill();
  }
}
