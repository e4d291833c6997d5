import type { ReceiptSettings } from '~/shared/types';

export function summarizeReceipt({ businessName, hasSignatureLines }: ReceiptSettings): string {
  if (businessName === null) {
    return hasSignatureLines ? 'Signature lines on' : 'Business name and signature lines';
  }
  return hasSignatureLines ? `${businessName} · Signature lines on` : businessName;
}
