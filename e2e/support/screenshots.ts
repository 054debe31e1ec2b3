import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/stack/processes';
import { test as base } from './fixtures';

export * from './index';

const MAX_COMPARISON_COUNT = 5;
const COMPARISON_INTERVAL_MS = 150;

interface ScreenshotFixtures {
  /** Writes screenshots/<project>/<name>.png. `page` defaults to that of the newest device. */
  capture(name: string, page?: Page): Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  capture: ({ devices }, use, { project }) =>
    use(async (name, page = devices.at(-1)?.page) => {
      if (!page) throw new Error(`capture("${name}") needs an open device`);
      const filePath = path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, await takeStableScreenshot(page));
    }),
});

/** Waits for images and for two equal frames. An endless animation yields its latest frame. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  let screenshot = await page.screenshot({ animations: 'disabled' });
  for (let count = 0; count < MAX_COMPARISON_COUNT; count++) {
    const previous = screenshot;
    await page.waitForTimeout(COMPARISON_INTERVAL_MS);
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previous)) break;
  }
  return screenshot;
}
