import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY = 'Exports';
/** The app's own output, expo-print's output and expo-document-picker's copies. */
const PRUNED_DIRECTORIES = [EXPORT_DIRECTORY, 'Print', 'DocumentPicker'];
/** A receiving app can read a shared file long after the share sheet closes. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

export function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteExpiredFiles(): void {
  const expiryTime = Date.now() - RETENTION_MS;
  const items = PRUNED_DIRECTORIES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());

  for (const item of items) {
    if (item instanceof File && (item.lastModified ?? 0) < expiryTime) item.delete();
  }
}
