import { type SharedFileType, useServices } from '../services';
import { showErrorToast } from '../ui';

/** Returns a function that opens the share sheet, or shows a toast and resolves to false. */
export function useShareFile(): (uri: string, type: SharedFileType) => Promise<boolean> {
  const { sharing } = useServices();

  return async (uri, type) => {
    try {
      await sharing.shareFile(uri, type);
      return true;
    } catch {
      showErrorToast('No app available to share');
      return false;
    }
  };
}
