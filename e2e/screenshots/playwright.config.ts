import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { VIEWPORTS } from '../support/phone';

const locale = process.env.SCREENSHOT_LANGUAGE ?? baseConfig.use?.locale;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  projects: Object.values(VIEWPORTS).flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, locale },
    })),
  ),
});
