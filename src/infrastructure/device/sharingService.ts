import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedFileType, SharingService } from '~/shared/services';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const sharingService: SharingService = {
  shareFile: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),
};
