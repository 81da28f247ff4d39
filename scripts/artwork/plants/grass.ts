import { sampleRamp, toCss, type Ramp } from '../core/color';
import type { Point } from '../core/geometry';
import { createRandom } from '../core/math';
import type { Context } from '../core/raster';

const BLADE_COUNT = 6;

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
  const halfWidth = 0.5 + length * 0.032;
  for (let index = 0; index < BLADE_COUNT; index++) {
    const rootX = x + length * random(-0.3, 0.3);
    const height = length * random(0.45, 1.15);
    const bend = (rootX - x) * 1.1 + height * random(-0.15, 0.45);
    context.beginPath();
    context.moveTo(rootX - halfWidth, y);
    context.quadraticCurveTo(
      rootX - halfWidth + bend * 0.2,
      y - height * 0.65,
      rootX + bend,
      y - height,
    );
    context.quadraticCurveTo(
      rootX + halfWidth + bend * 0.25,
      y - height * 0.55,
      rootX + halfWidth,
      y + random(0, 4),
    );
    context.fillStyle = toCss(sampleRamp(ramp, tone + random(-0.05, 0.07)));
    context.fill();
  }
}
