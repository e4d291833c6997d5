import escapeHtml from 'escape-html';

import type { DateFormatter } from '~/shared/lib';
import type { ReceiptSettings, TallyRecord } from '~/shared/types';

import { buildTallyRows, type QuantityRow, type TallyRows } from './buildTallyRows';
import { RECEIPT_STYLES } from './receiptStyles';

export const SIGNATURE_CAPTIONS = ['Counted by', 'Checked by'];

const SIGNATURE_LINES = `
  <div class="signatures muted">${SIGNATURE_CAPTIONS.map((text) => `<p>${text}</p>`).join('')}</div>`;

/** Every string that a user typed enters the body through this function. */
function renderUserText(text: string): string {
  return `<bdi class="typed">${escapeHtml(text)}</bdi>`;
}

function renderHeader(title: string, date: string, businessName: string | null): string {
  return `
    <header class="row">
      <div>
        ${businessName ? `<p class="business">${renderUserText(businessName)}</p>` : ''}
        <h1>${renderUserText(title)}</h1>
      </div>
      <p class="figure"><b>Cash tally</b><br>${escapeHtml(date)}</p>
    </header>`;
}

function renderCells({ label, quantity, amount }: QuantityRow, name: string | null): string {
  const nameHtml = name ? ` <span class="muted">${renderUserText(name)}</span>` : '';
  return `<td>${label}${nameHtml}</td><td class="figure">${quantity}</td><td class="figure">${amount}</td>`;
}

function renderBreakdown({ lines, subtotals }: TallyRows): string {
  const tableRows = subtotals.flatMap((subtotal) => [
    ...lines
      .filter((line) => line.kind === subtotal.kind)
      .map((line) => `<tr>${renderCells(line, line.name)}</tr>`),
    `<tr class="subtotal">${renderCells(subtotal, null)}</tr>`,
  ]);

  return `
    <table>
      <thead>
        <tr><th>Denomination</th><th class="figure">Quantity</th><th class="figure">Amount</th></tr>
      </thead>
      <tbody>${tableRows.join('')}</tbody>
    </table>`;
}

function renderSummaryRow(label: string, figure: string): string {
  return `<p class="row summary">${renderUserText(label)}<span class="figure">${figure}</span></p>`;
}

function renderTotals({ summary, tallyed, words, expected }: TallyRows): string {
  return `
    <div class="totals">
      ${summary.map((row) => renderSummaryRow(row.label, row.sign + row.amount)).join('')}
      <div class="tallyed">
        <p class="row"><b>${renderUserText(tallyed.label)}</b><b class="figure">${tallyed.amount}</b></p>
        <p class="words">${escapeHtml(words)}</p>
      </div>
      ${expected ? renderSummaryRow('Expected', expected.amount) : ''}
      ${expected ? renderSummaryRow('Difference', `<b>${expected.message}</b>`) : ''}
    </div>`;
}

function renderDescription(description: string): string {
  return `<div class="description"><h2 class="muted">Description</h2><p>${renderUserText(description)}</p></div>`;
}

/** Returns a self-contained A4 document. */
export function buildReceiptHtml(
  record: TallyRecord,
  settings: ReceiptSettings,
  dateFormatter: DateFormatter,
): string {
  const rows = buildTallyRows(record, record.labelsSnapshot);
  const date = dateFormatter.formatDateTime(record.countedAt);

  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${escapeHtml(record.title)}</title>
    <style>${RECEIPT_STYLES}</style>
  </head>
  <body>
    ${renderHeader(record.title, date, settings.businessName)}
    ${renderBreakdown(rows)}
    <section>
      ${renderTotals(rows)}
      ${record.description ? renderDescription(record.description) : ''}
      ${settings.hasSignatureLines ? SIGNATURE_LINES : ''}
      <p class="credit muted">Made with Ginti</p>
    </section>
  </body>
</html>`;
}
