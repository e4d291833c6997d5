import { getDocumentAsync } from 'expo-document-picker';
import { sumBy } from '~/shared/lib';
import type { FileService, ReceiptService, SharingService } from '~/shared/services';

import { showReceiptViewer } from './showReceiptViewer';

/** Stands in for the cache directory. A file's URI is its name. */
const chunksByFileName = new Map<string, Blob[]>();

export const browserFiles: FileService = {
  createFile: (fileName) => {
    const chunks: Blob[] = [];
    chunksByFileName.set(fileName, chunks);
    return {
      uri: fileName,
      appendText: (text) => void chunks.push(new Blob([text])),
      getByteCount: () => sumBy(chunks, (chunk) => chunk.size),
    };
  },

  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },

  pruneCache: async () => chunksByFileName.clear(),
};

/** Stores the receipt's HTML where a phone stores its PDF. */
export const browserReceipts: ReceiptService = {
  createPdf: async (html, fileName) => {
    const file = browserFiles.createFile(fileName);
    file.appendText(html);
    return file.uri;
  },
};

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(content);
  link.click();
}

/** Shows a receipt and downloads any other file. */
export const browserSharing: SharingService = {
  shareFile: async (uri, type) => {
    const content = new Blob(chunksByFileName.get(uri));
    if (type === 'pdf') await showReceiptViewer(uri, await content.text());
    else downloadFile(uri, content);
  },
};
