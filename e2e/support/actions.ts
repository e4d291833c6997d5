import { expect, type Page } from '@playwright/test';

export async function openApp(page: Page, scenario?: string) {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openEntry(page: Page, title: string) {
  await openTab(page, 'History');
  await page.getByRole('button', { name: title }).click();
}

export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function waitForText(page: Page, text: string | RegExp) {
  const matches = page.getByText(text).or(page.getByLabel(text));
  await expect(matches.filter({ visible: true }).last()).toBeVisible();
}

/** Saves the current count and keeps it on the Counter. */
export async function saveCount(page: Page, fields: Record<string, string>) {
  await pressButton(page, 'Save');
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }
  await pressButton(page, 'Save');
  await pressButton(page, 'Keep');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Presses a row of the Backup screen and returns the downloaded file. */
export async function downloadExport(page: Page, rowName: RegExp) {
  const download = page.waitForEvent('download');
  await pressButton(page, rowName);
  return download;
}

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function pickBackup(page: Page, file: PickedFile) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Restore/);
  await (await chooser).setFiles(file);
}
