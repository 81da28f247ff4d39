import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getContrastRatio } from '../../test/contrast';

const WHITE = [255, 255, 255];
const WHITE_TEXT_SELECTOR = '[style*="line-height"][style*=" color: rgb(255, 255, 255)"]';

/** Averages over about a letter's width, so that a single star does not count as a background. */
const BLUR_SIGMA = 3;

/** The share of a line's box, at its top and at its bottom, that letters do not reach. */
const LEADING_RATIO = 0.1;

function listWhiteTextLines(page: Page) {
  return page.locator(WHITE_TEXT_SELECTOR).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      return [...range.getClientRects()]
        .filter(
          ({ x, y, width, height }) =>
            document.elementFromPoint(x + width / 2, y + height / 2) === element,
        )
        .map(({ left, top, right, bottom }) => ({
          text: element.textContent,
          left,
          top,
          right,
          bottom,
        }));
    }),
  );
}

/** Measures each visible line of white text against the lightest pixel rendered behind it. */
export async function measureWhiteTextContrast(page: Page) {
  const lines = await listWhiteTextLines(page);
  const screenshot = await page.screenshot({
    type: 'jpeg',
    animations: 'disabled',
    style: `${WHITE_TEXT_SELECTOR} { visibility: hidden }`,
  });
  const { data, info } = await sharp(screenshot)
    .blur(BLUR_SIGMA)
    .raw()
    .toBuffer({ resolveWithObject: true });

  return lines.map(({ text, left, top, right, bottom }) => {
    const leading = (bottom - top) * LEADING_RATIO;
    const startY = Math.max(Math.ceil(top + leading), 0);
    const endY = Math.min(bottom - leading, info.height);
    let ratio = Infinity;
    for (let y = startY; y < endY; y += 1) {
      for (let x = Math.ceil(left); x < right; x += BLUR_SIGMA) {
        const pixel = data.subarray((y * info.width + x) * info.channels);
        ratio = Math.min(ratio, getContrastRatio(WHITE, pixel));
      }
    }
    return { text, ratio };
  });
}
