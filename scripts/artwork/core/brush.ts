import type { Color } from './color';
import { clamp, createRandom, type Random, type Sampler } from './math';
import { GRAIN_TILE_SIZE, sampleGrain, sampleNoise } from './noise';
import { PixelBuffer, type Context, type Region } from './raster';

const ANGLE_JITTER = 0.07;
const PIGMENT_PATCH = { width: 34, height: 22 };
const STROKE = { sizeRange: [0.5, 1.5], areaRatio: 0.7 } as const;
const PAINT_LOAD = {
  pressureGain: 2,
  threshold: 0.5,
  depletion: 0.5,
  bristleGain: 0.7,
  grainGain: 0.6,
};
const PAPER = {
  embossOffsetX: 1,
  embossOffsetY: 2,
  reliefGain: 0.011,
  liftGain: 1.2,
  pigmentGain: 0.25,
};

interface BrushOptions extends Region {
  length: number;
  thickness: number;
  getAngle: Sampler;
  /** Mean number of strokes over a pixel. */
  coverage?: number;
  /** Largest summed RGB difference that a stroke paints over. */
  tolerance?: number;
  /** Relative brightness variation between strokes. */
  jitter?: number;
  opacity?: number;
  seed?: number;
  isInside?: (x: number, y: number) => boolean;
}

/** Varies the brightness and the hue of a colour by up to `jitter`. */
function varyColor([red, green, blue]: Color, jitter: number, random: Random): Color {
  const brightness = 1 + random(-jitter, jitter);
  const hueShift = random(-jitter, jitter) / 2;
  return [red * (brightness + hueShift), green * brightness, blue * (brightness - hueShift)];
}

/** Returns the amount of paint in [0, 1]. `u` runs from -1 to 1 along the stroke. */
function getPaintLoad(pressure: number, u: number, bristle: number, grain: number): number {
  const { pressureGain, threshold, depletion, bristleGain, grainGain } = PAINT_LOAD;
  const smoothLoad = pressure * pressureGain - threshold - u * depletion;
  return clamp(smoothLoad + bristle * bristleGain + grain * grainGain);
}

function paintStroke(
  source: PixelBuffer,
  target: PixelBuffer,
  options: BrushOptions,
  random: Random,
): void {
  const {
    length,
    thickness,
    getAngle,
    isInside,
    tolerance = 36,
    jitter = 0.03,
    opacity = 0.8,
  } = options;
  const centerX = Math.floor(random(source.left, source.right));
  const centerY = Math.floor(random(source.top, source.bottom));
  if (isInside && !isInside(centerX, centerY)) return;
  const [red, green, blue, centerAlpha] = source.getColor(centerX, centerY);
  if (centerAlpha === 0) return;

  const halfLength = (length / 2) * random(...STROKE.sizeRange);
  const halfWidth = (thickness / 2) * random(...STROKE.sizeRange);
  const angle = getAngle(centerX, centerY) + random(-ANGLE_JITTER, ANGLE_JITTER);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const color = varyColor([red, green, blue], jitter, random);
  const bristleRow = random(0, GRAIN_TILE_SIZE);
  const extentX = Math.ceil(Math.abs(cos) * halfLength + Math.abs(sin) * halfWidth);
  const extentY = Math.ceil(Math.abs(sin) * halfLength + Math.abs(cos) * halfWidth);
  const right = Math.min(source.right, centerX + extentX);
  const bottom = Math.min(source.bottom, centerY + extentY);

  for (let y = Math.max(source.top, centerY - extentY); y < bottom; y++) {
    for (let x = Math.max(source.left, centerX - extentX); x < right; x++) {
      const u = ((x - centerX) * cos + (y - centerY) * sin) / halfLength;
      const v = ((y - centerY) * cos - (x - centerX) * sin) / halfWidth;
      const pressure = 1 - u * u * u * u - v * v;
      if (pressure <= 0) continue;
      const pixel = source.getColor(x, y);
      const difference =
        Math.abs(pixel[0] - red) + Math.abs(pixel[1] - green) + Math.abs(pixel[2] - blue);
      if (difference >= tolerance) continue;
      const bristle = sampleGrain(v * halfWidth + GRAIN_TILE_SIZE, bristleRow);
      const load = getPaintLoad(pressure, u, bristle, sampleGrain(x, y));
      const similarity = clamp(2 - (2 * difference) / tolerance);
      target.tintPixel(x, y, color, opacity * load * similarity);
    }
  }
}

/**
 * Repaints a region with bristle strokes. Each stroke takes the colour under its centre and skips
 * pixels beyond `tolerance`, so gradients become strokes and silhouettes stay sharp.
 */
export function applyBrushStrokes(context: Context, options: BrushOptions): void {
  const { length, thickness, coverage = 1.5, seed = 1 } = options;
  const source = new PixelBuffer(context, options);
  const target = new PixelBuffer(context, options);
  const random = createRandom(seed);
  const regionArea = (source.right - source.left) * (source.bottom - source.top);
  const strokeArea = length * thickness * STROKE.areaRatio;
  for (let index = 0; index < (coverage * regionArea) / strokeArea; index++) {
    paintStroke(source, target, options, random);
  }
  target.writeToCanvas();
}

/** Adds embossed paper grain and low-frequency pigment variation to the whole canvas. */
export function applyPaperTexture(context: Context, { strength = 1 } = {}): void {
  const pixels = new PixelBuffer(context);
  for (let y = pixels.top; y < pixels.bottom; y++) {
    for (let x = pixels.left; x < pixels.right; x++) {
      const pigment = sampleNoise(x / PIGMENT_PATCH.width, y / PIGMENT_PATCH.height);
      const relief =
        strength *
        (sampleGrain(x, y) -
          sampleGrain(x + PAPER.embossOffsetX, y + PAPER.embossOffsetY) +
          pigment * PAPER.pigmentGain);
      const gain = 1 + relief * PAPER.reliefGain;
      const lift = relief * PAPER.liftGain;
      const color = pixels.getColor(x, y);
      pixels.tintPixel(
        x,
        y,
        [color[0] * gain + lift, color[1] * gain + lift, color[2] * gain + lift],
        1,
      );
    }
  }
  pixels.writeToCanvas();
}
