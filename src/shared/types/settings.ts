export interface Labels {
  total: string;
  plus: string;
  minus: string;
  tallyed: string;
}

export type HistorySort = 'latest' | 'oldest';

export interface ReceiptSettings {
  businessName: string | null;
  hasSignatureLines: boolean;
}

export interface Settings {
  labels: Labels;
  historySort: HistorySort;
  receipt: ReceiptSettings;
}
