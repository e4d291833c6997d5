import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { RECEIPT_PAGE } from '~/shared/consts';
import type { ReceiptService } from '~/shared/services';

import { getExportFile } from './cache';

const { width, height, margin } = RECEIPT_PAGE;

export const receiptService: ReceiptService = {
  createPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes its margins from the @page rule of the HTML.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. Keeps the system font scale out of the receipt.
      textZoom: 100,
    });
    const destination = getExportFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
