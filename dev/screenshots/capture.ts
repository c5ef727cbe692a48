import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../paths';
import { waitForPendingRequests } from '../testing/browser/network';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SERIOUS_IMPACTS = ['serious', 'critical'];

// react-native-web gives the dropdown library's Modal a dialog role that it lacks on a phone. The
// library accepts no name for it; the menu inside has one.
const UNNAMED_DROPDOWN_MODAL = /^aria-dialog-name: <div aria-modal="true"/;

/** Bounds the wait on a screen that never stops moving, such as one with a spinner. */
const MAX_FRAME_COUNT = 6;

interface CaptureOptions {
  /** Extends the viewport until the screen no longer scrolls. */
  isFullHeight?: boolean;
}

/** Saves frames to `filePath` until two in a row are equal. */
async function saveStableFrame(page: Page, filePath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await waitForPendingRequests(page);
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.locator('div').evaluateAll((elements) => {
    const overflows = elements
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact && SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
    .filter((violation) => !UNNAMED_DROPDOWN_MODAL.test(violation));
}

/** Writes screenshots/<variant>/<scenario file>/<name>.png and checks the screen with axe. */
export async function captureScreen(
  page: Page,
  name: string,
  { isFullHeight = false }: CaptureOptions = {},
): Promise<void> {
  const { project, file } = test.info();
  const filePath = path.join(OUTPUT_DIRECTORY, project.name, path.parse(file).name, `${name}.png`);
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen requires a page with a fixed viewport');

  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await saveStableFrame(page, filePath);
  if (isFullHeight) {
    const height = viewport.height + (await measureScrollOverflow(page));
    await page.setViewportSize({ ...viewport, height });
    await saveStableFrame(page, filePath);
  }
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}
