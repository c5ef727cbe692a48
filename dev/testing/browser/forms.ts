import type { Locator, Page } from '@playwright/test';

/** Returns the dropdown, date or time field whose accessible name is "`label`: value". */
export function getPickerField(page: Page, label: string): Locator {
  return page.getByRole('button', { name: `${label}: ` });
}

export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await getPickerField(page, label).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Sets a date field to a `value` such as 2027-01-12, or a time field to one such as 18:30. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
  doneLabel = 'Done',
): Promise<void> {
  await getPickerField(page, label).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByLabel(label).fill(value);
  await sheet.getByRole('button', { name: doneLabel }).click();
  await sheet.waitFor({ state: 'hidden' });
}
