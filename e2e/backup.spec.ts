import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { downloadExport, openApp, openSetting, pickBackup, pressButton } from './support/actions';
import { test } from './support/test';

async function createBackup(page: Page) {
  const download = await downloadExport(page, /^Back up/);
  return readFile(await download.path());
}

function parseRecords(backup: Buffer) {
  const { createdAt, ...records } = JSON.parse(backup.toString());
  return records;
}

test('a renamed backup reproduces every record on a fresh install', async ({ page, browser }) => {
  const sourcePage = await browser.newPage();
  await openApp(sourcePage, 'sample,largest,long-labels');
  await openSetting(sourcePage, 'Backup');
  const buffer = await createBackup(sourcePage);
  expect(parseRecords(buffer).entries).toHaveLength(7);

  await openApp(page);
  await openSetting(page, 'Backup');
  await pickBackup(page, {
    name: 'DOC-20270108-0001',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  expect(parseRecords(await createBackup(page))).toEqual(parseRecords(buffer));
});
