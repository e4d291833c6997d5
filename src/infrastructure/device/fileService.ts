import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FileService } from '~/shared/services';

import { deleteExpiredFiles, getExportFile } from './cache';

/** Not File.write with `append`: on a full iPhone, that raises an uncatchable native exception. */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export const fileService: FileService = {
  createFile: (fileName) => {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    return {
      uri: file.uri,
      appendText: (text) => appendText(file, text),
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
