import { toSharp, writeAsset } from '../core/output';
import { LIGHTINGS } from '../core/palette';

import { buildTodayScene, WIDTH } from './layout';
import { paintToday } from './paint';

const PAINTING_FORMAT = { quality: 88, smartSubsample: true };
const JPEG_FORMAT = { quality: 84, mozjpeg: true };
const WIDGET = {
  crop: { left: 0, top: 470, width: WIDTH, height: 547 },
  size: { width: 856, height: 400 },
};
const BOOK_COVER = {
  lighting: 'dawn',
  crop: { left: 0, top: 380, width: WIDTH, height: 1612 },
  size: { width: 900, height: 1240 },
};

/** Writes the Today paintings and the crops that the widgets and the book use. */
export async function renderPaintings(): Promise<void> {
  const scene = buildTodayScene();
  for (const lighting of LIGHTINGS) {
    const painting = toSharp(paintToday(scene, lighting)).removeAlpha();
    await writeAsset(`paintings/today-${lighting}.webp`, painting.clone().webp(PAINTING_FORMAT));
    const widget = painting.clone().extract(WIDGET.crop).resize(WIDGET.size);
    await writeAsset(`paintings/widget-${lighting}.jpg`, widget.jpeg(JPEG_FORMAT));
    if (lighting === BOOK_COVER.lighting) {
      const cover = painting.clone().extract(BOOK_COVER.crop).resize(BOOK_COVER.size);
      await writeAsset('paintings/book-cover.jpg', cover.jpeg(JPEG_FORMAT));
    }
  }
}
