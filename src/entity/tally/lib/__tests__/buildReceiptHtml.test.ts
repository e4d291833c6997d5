import { Platform } from 'react-native';

import { buildCustom, buildEntry, DATE_FORMATTER } from '~test/fixtures/entries';

import { buildReceiptHtml } from '../buildReceiptHtml';

function buildHtml(entry = buildEntry(), settings = {}) {
  return buildReceiptHtml(
    entry,
    { businessName: null, hasSignatureLines: false, ...settings },
    DATE_FORMATTER,
  );
}

describe('buildReceiptHtml', () => {
  it('escapes every field that a user can type', () => {
    const text = '<img src="x">';
    const entry = buildEntry({
      title: text,
      description: text,
      faces: [buildCustom(150, { name: text })],
      quantities: { 'note-150': 1 },
      labelsSnapshot: { total: text, plus: text, minus: text, tallyed: text },
    });

    const html = buildHtml(entry, { businessName: text });

    expect(html).not.toContain('<img');
    // Eight fields, and the title again as the document title.
    expect(html.match(/&lt;img src=&quot;x&quot;&gt;/g)).toHaveLength(9);
  });

  it('references no external resource', () => {
    expect(buildHtml()).not.toMatch(/src=|href=|url\(|@import/);
  });

  it.each([true, false])('follows hasSignatureLines %s', (hasSignatureLines) => {
    const html = buildHtml(buildEntry(), { hasSignatureLines });

    expect(/Counted by.*Checked by/.test(html)).toBe(hasSignatureLines);
  });

  it('shows the expected amount and the difference', () => {
    expect(buildHtml(buildEntry({ expectedAmount: 450 }))).toMatch(
      /Expected.*₹450[^]*Excess of ₹50/,
    );
  });

  it('sets CSS page margins only where the print options do not', () => {
    expect(/@page {[^}]*margin/.test(buildHtml())).toBe(Platform.OS === 'android');
  });
});
