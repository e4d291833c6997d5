/** A4, in points. */
export const RECEIPT_PAGE = { width: 595, height: 842, margin: 40 };
