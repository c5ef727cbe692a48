import path from 'node:path';

import type { Page } from '@playwright/test';

import { MOBILE_DIRECTORY } from '../../paths';

const SAMPLE_PHOTO_PATH = path.join(MOBILE_DIRECTORY, 'assets', 'icon.png');

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Replaces the text of each field on the visible screen, found by its label. */
export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Presses the button called `buttonName` and chooses a square picture in the photo picker. */
export async function pickPhoto(page: Page, buttonName: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(SAMPLE_PHOTO_PATH);
}

export async function openTabRow(page: Page, tabName: string, rowName: string): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: rowName }).click();
}
