import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileService } from '~/shared/services';

import { deleteExpiredFiles, getExportFile } from './cache';

export const fileService: FileService = {
  createFile: (fileName) => {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    return {
      uri: file.uri,
      appendText: (text) => file.write(text, { append: true }),
      getByteCount: () => file.size,
    };
  },

  pickFile: async () => {
    // Messaging apps replace the MIME type of a backup, so every type is selectable.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },

  pruneCache: async () => deleteExpiredFiles(),
};
