import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { openApp, openEntry, pressButton, saveCount } from './support/actions';
import { test } from './support/test';

/** Shares the receipt, prints its HTML to screenshots/ and returns the text of each page. */
async function printReceipt(page: Page, name: string) {
  await pressButton(page, 'Share Tally');
  const html = await page.getByTitle('Receipt').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html!);
  const pdf = await printPage.pdf({
    preferCSSPageSize: true,
    path: `screenshots/receipt-${name}.pdf`,
  });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

test('a receipt has the breakdown, counts, totals and words', async ({ page }) => {
  await openApp(page, 'sample');
  await openEntry(page, 'Morning shift');

  expect(await printReceipt(page, 'sample')).toEqual([
    expect.stringContaining(
      '₹500 12 ₹6,000 ₹100 30 ₹3,000 ₹50 41 ₹2,050 Notes 83 ₹11,050 ₹10 64 ₹640 Coins 64 ₹640 ' +
        'Total ₹11,690 Plus +₹300 Minus −₹800 Tallyed ₹11,190 Eleven Thousand One Hundred Ninety Only',
    ),
  ]);
});

test('thirteen rows with every optional part fit one page', async ({ page }) => {
  await openApp(page, 'largest,long-labels');
  await openEntry(page, 'Wholesale');

  expect(await printReceipt(page, '13-rows')).toEqual([expect.stringContaining('Checked by')]);
});

test('63 rows repeat the table header and keep the totals together', async ({ page }) => {
  await openApp(page, 'all-rows');
  const fields = page.getByRole('textbox', { name: 'quantity' });
  await expect(fields).toHaveCount(63);
  for (const field of await fields.all()) {
    await field.fill('2');
  }

  const pages = await printReceipt(page, '63-rows');

  expect(pages[1]).toMatch(/^Denomination Quantity Amount/);
  expect(pages.at(-1)).toMatch(/Total .* Plus .* Minus .* Tallyed .* Only/);
});

test('markup, paths, Indian scripts, emoji and line breaks appear as typed', async ({ page }) => {
  const fields = {
    Title: '<b>Tea & "snacks"</b> ../a/b',
    Description: 'शाम का गल्ला\nமாலை கணக்கு 💰',
  };
  await openApp(page);
  await pressButton(page, 'Add one ₹500 note');
  await saveCount(page, fields);
  await openEntry(page, 'snacks');

  const [pdfText] = await printReceipt(page, 'typed-text');

  // Text extraction reorders shaped Indic glyphs, so those are read from the rendered HTML.
  const text = await page.getByTitle('Receipt').contentFrame().locator('body').innerText();
  expect(pdfText).toContain(fields.Title);
  expect(text).toContain(fields.Description);
});
