import { expect } from '@playwright/test';

import { getField, openApp, openEntry, openTab, pressButton, saveCount } from './support/actions';
import { test } from './support/test';

const REFERENCE_QUANTITIES = ['124', '37', '86', '12', '9', '45', '8', '15', '6'];

test('the reference count survives a reload as a draft and then as an entry', async ({ page }) => {
  await openApp(page);
  await getField(page, '₹500 note quantity').click();
  await page.keyboard.type(REFERENCE_QUANTITIES.join('\n'));

  await page.reload();
  await expect(page.getByText('259 notes · 83 coins')).toBeVisible();
  await saveCount(page, { Title: 'Evening closing' });
  await page.reload();
  await openTab(page, 'History');

  const card = page.getByRole('button', { name: 'Evening closing' });
  await expect(card).toContainText('₹79,306');
  await expect(card).toContainText(
    '500 × 124, 200 × 37, 100 × 86, 50 × 12, 20 × 9, 10 × 45, 5 × 8, 2 × 15, 1 × 6',
  );
});

test('a backdated entry is first under Oldest after a reload', async ({ page }) => {
  await openApp(page, 'sample');
  await pressButton(page, 'Save');
  await pressButton(page, /^Date/);
  await page.getByLabel('Pick a date').fill('2020-03-31');
  await pressButton(page, 'Save');
  await pressButton(page, 'Keep');
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Oldest' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Tallyed' }).first()).toContainText(
    'Cash count 31 Mar 2020',
  );
});

test('an edit is stored and shown', async ({ page }) => {
  await openApp(page, 'sample');
  await openEntry(page, 'Morning shift');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Add one ₹500 note');

  await pressButton(page, 'Save');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('group', { name: '₹500 note × 13 = ₹6,500' })).toBeVisible();
});

test('six whole rows fit between the insets of a 390 × 844 phone', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await openApp(page);

  const sixthField = (await getField(page, '₹20 coin quantity').boundingBox())!;
  const barText = (await page.getByText('0 notes · 0 coins').boundingBox())!;

  // The row has 7 points of padding below its field, and the bar 12 above its text.
  expect(sixthField.y + sixthField.height + 7).toBeLessThanOrEqual(barText.y - 12);
});

test('a tap selects a quantity, and a rejected key keeps it', async ({ page }) => {
  await openApp(page, 'sample');

  await getField(page, '₹500 note quantity').click();
  await page.keyboard.type('7\n-5');

  await expect(getField(page, '₹500 note quantity')).toHaveValue('7');
  await expect(getField(page, '₹200 note quantity')).toHaveValue('37');
});

test('correcting a digit inside an amount keeps the caret', async ({ page }) => {
  await openApp(page);
  await getField(page, 'Plus amount').pressSequentially('12345');

  for (const key of ['ArrowLeft', 'ArrowLeft', 'Backspace', '9']) {
    await page.keyboard.press(key);
  }

  await expect(getField(page, 'Plus amount')).toHaveValue('₹12,945');
});

test("the Save sheet's last error is visible above the keyboard at 360 × 640", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, 'sample,keyboard');
  await pressButton(page, 'Save');
  await getField(page, 'Description').fill('word '.repeat(80));

  await pressButton(page, 'Save');

  await expect(page.getByText('Use 300 characters or fewer')).toBeInViewport({ ratio: 1 });
});
