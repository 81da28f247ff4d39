import { getContrastRatio, parseHexColor } from '../../test/contrast';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACES = ['background', 'surface'];
const HIGHLIGHTS = ['highlightYellow', 'highlightGreen', 'highlightBlue', 'highlightPink'];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_themeName, colors) => {
  test.each([
    ['textPrimary', [...SURFACES, ...HIGHLIGHTS, 'secondaryContainer', 'errorContainer']],
    ['textSecondary', [...SURFACES, 'primaryContainer']],
    ['primary', [...SURFACES, 'primaryContainer']],
    ['secondary', [...SURFACES, 'secondaryContainer']],
    ['error', [...SURFACES, 'errorContainer']],
    ['onPrimary', ['primary', 'error']],
    ['onPainting', ['currentMarker', 'doneMarker']],
  ])('%s has a contrast of 4.5 on its fills', (textColor, fills) => {
    const ratios = fills.map((fill) =>
      getContrastRatio(parseHexColor(colors[textColor]), parseHexColor(colors[fill])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
