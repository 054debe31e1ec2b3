import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { DisplayOptions } from '../support/fixtures';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LOCALES = { en: 'en-IE', de: 'de-DE' };
const VIEWPORTS = { small: { width: 320, height: 568 }, large: { width: 430, height: 932 } };

const matrixProjects = COLOR_SCHEMES.flatMap((colorScheme) =>
  Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(VIEWPORTS).map(([size, viewport]) => ({
      name: `${colorScheme}-${language}-${size}`,
      use: { colorScheme, locale, viewport },
    })),
  ),
);

export default defineConfig<DisplayOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  use: { ...baseConfig.use, hasSystemBars: true, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'reference', use: { deviceScaleFactor: 2 } },
    { name: 'large-text', use: { locale: LOCALES.de, textScale: 1.5 } },
    ...matrixProjects,
  ],
});
