import type { Sharp } from 'sharp';

import { toSharp, writeAsset } from '../core/output';
import type { Context } from '../core/raster';

import {
  createIconContext,
  cropToCircle,
  paintIconBackground,
  paintIconCairn,
  paintIconSilhouette,
} from './motif';

/** Android shows the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_SCALE = 72 / 108;
const FULL_SCALE = 1;
const NOTIFICATION = { size: 96, scale: 1.6 };

function paintLayer(paint: (context: Context, scale: number) => void, scale: number): Sharp {
  const context = createIconContext();
  paint(context, scale);
  return toSharp(context);
}

export async function renderIcons(): Promise<void> {
  const icon = createIconContext();
  paintIconBackground(icon, FULL_SCALE);
  paintIconCairn(icon, FULL_SCALE);
  const images = {
    icon: toSharp(icon).removeAlpha(),
    splash: toSharp(cropToCircle(icon)),
    'adaptive-background': paintLayer(paintIconBackground, ADAPTIVE_SCALE).removeAlpha(),
    'adaptive-foreground': paintLayer(paintIconCairn, ADAPTIVE_SCALE),
    'adaptive-monochrome': paintLayer(paintIconSilhouette, ADAPTIVE_SCALE),
    notification: paintLayer(paintIconSilhouette, NOTIFICATION.scale).resize(NOTIFICATION.size),
  };
  for (const [name, image] of Object.entries(images)) {
    await writeAsset(
      `icons/${name}.png`,
      image.png({ compressionLevel: 9, adaptiveFiltering: true }),
    );
  }
}
