import { Platform } from 'react-native';

import { RECEIPT_PAGE } from '~/shared/consts';
import { LIGHT_COLORS } from '~/shared/theme';

const { foreground, muted, primary, surface, border } = LIGHT_COLORS;

// iOS takes its margins from the print options, and a second margin here would add to them.
const pageMargin = Platform.OS === 'ios' ? '' : `margin: ${RECEIPT_PAGE.margin}pt;`;

/** System fonts only, and no meaning carried by colour or by a background. */
export const RECEIPT_STYLES = `
  @page { size: A4; ${pageMargin} }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${foreground};
    font: 14px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .typed { white-space: pre-wrap; overflow-wrap: anywhere; }
  .figure { text-align: right; white-space: nowrap; }
  .muted { color: ${muted}; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 24px; }

  header.row { align-items: flex-end; padding-bottom: 14px; border-bottom: 3px solid ${primary}; }
  .business { color: ${primary}; font-size: 16px; font-weight: 700; }
  h1 { font-size: 26px; line-height: 1.25; }
  h2 { font-size: 12px; }

  table { width: 100%; margin-top: 16px; border-collapse: collapse; }
  th, td { padding: 3px 10px; text-align: left; border-bottom: 1px solid ${border}; }
  th { border-bottom: 1.5px solid ${foreground}; }
  td .muted { margin-left: 8px; }
  th.figure { width: 26%; }
  tr, section { break-inside: avoid; }
  .subtotal { background: ${surface}; font-weight: 700; break-before: avoid; }

  .totals { padding-top: 12px; }
  .summary { width: 56%; margin-left: auto; padding: 3px 10px; border-bottom: 1px solid ${border}; }
  .tallyed { margin: 14px 0 6px; padding: 12px 18px; border: 1.5px solid ${primary}; border-radius: 10px; }
  .tallyed b { font-size: 18px; }
  .tallyed b.figure { font-size: 28px; }
  .words { text-align: right; }

  .description { padding-top: 12px; }
  .signatures { display: flex; gap: 72px; padding-top: 56px; }
  .signatures p { flex: 1; padding-top: 6px; border-top: 1px solid ${foreground}; }
  .credit { padding-top: 16px; font-size: 11px; }
`;
