import type { InputFile } from '~/shared/services';

export function createInputFile(text: string, name = 'backup.json'): InputFile {
  return { name, byteCount: Buffer.byteLength(text), readText: async () => text };
}

export function createFakeFiles() {
  let lastFileText = '';

  return {
    createFile: (fileName: string) => {
      lastFileText = '';
      return {
        uri: `file:///cache/${fileName}`,
        appendText: (text: string) => void (lastFileText += text),
        getByteCount: () => Buffer.byteLength(lastFileText),
      };
    },
    pickFile: async (): Promise<InputFile | null> => null,
    pruneCache: async () => undefined,
    getLastFileText: () => lastFileText,
  };
}
