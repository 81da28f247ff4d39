import { mixColors, type Color } from '../core/color';
import { smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import { PixelBuffer, type Context } from '../core/raster';

/** Channel gains in full shadow and in full light. Shadows are cool and light is warm. */
const SHADOW_GAIN: Color = [0.66, 0.74, 0.88];
const LIGHT_GAIN: Color = [1.07, 1.03, 0.98];
const NEUTRAL_GAIN: Color = [1, 1, 1];
const SLANT = 0.3;
/** Biases the shadows toward the sides, which frames the path. */
const VIGNETTE = 0.42;
const CLOUD_COVER = { shadowEdges: [-0.05, 0.7] } as const;

const sampleClouds = createNoise({ width: 1500, height: 760, octaveCount: 3 });

/** Grades the whole canvas with broad patches of light and shade. Alpha is unchanged. */
export function applyCloudShadows(
  context: Context,
  { strength, offsetY }: { strength: number; offsetY: number },
): void {
  const pixels = new PixelBuffer(context);
  for (let y = pixels.top; y < pixels.bottom; y++) {
    for (let x = pixels.left; x < pixels.right; x++) {
      const cover =
        sampleClouds(x, y + offsetY - x * SLANT) + VIGNETTE * ((2 * x) / pixels.right - 1) ** 2;
      const fullGain = mixColors(
        LIGHT_GAIN,
        SHADOW_GAIN,
        smoothstep(...CLOUD_COVER.shadowEdges, cover),
      );
      const gain = mixColors(NEUTRAL_GAIN, fullGain, strength);
      const color = pixels.getColor(x, y);
      pixels.tintPixel(x, y, [color[0] * gain[0], color[1] * gain[1], color[2] * gain[2]], 1);
    }
  }
  pixels.writeToCanvas();
}
