export { buildReceiptHtml, SIGNATURE_CAPTIONS } from './lib/buildReceiptHtml';
export { buildTallyRows, type LineRow, type TallyRows } from './lib/buildTallyRows';
export { calculateTally } from './lib/calculateTally';
export { calculateDifference, compareWithExpected } from './lib/compareWithExpected';
export { formatCompactBreakdown, formatDefaultTitle, formatPieceCounts } from './lib/formatSummary';
export { formatTallyText } from './lib/formatTallyText';
export { CompositionBar } from './ui/CompositionBar';
export { ExpectedRow } from './ui/ExpectedRow';
export { getPanelAppearance, type PanelAppearance } from './ui/panelAppearance';
