import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';

import { useSettings } from '~/entity/settings';
import { buildReceiptHtml } from '~/entity/tally';
import { buildFileName, type ExclusiveAction, useExclusiveAction } from '~/shared/lib';
import { useShareFile } from '~/shared/model';
import { useDateFormatter, useServices } from '~/shared/services';
import type { TallyRecord } from '~/shared/types';
import { showErrorToast } from '~/shared/ui';

/** The native PDF renderers have no timeout of their own. */
const PDF_TIMEOUT_MS = 20_000;

/** Creates the PDF of the record that `getRecord` returns, if any, and opens the share sheet. */
export function useShareReceipt(getRecord: () => TallyRecord | null): ExclusiveAction {
  const { receipts } = useServices();
  const settings = useSettings();
  const dateFormatter = useDateFormatter();
  const shareFile = useShareFile();

  const pdfMutation = useMutation({
    // Mutations of one scope run serially. Concurrent print calls hang on Android.
    scope: { id: 'receipt' },
    mutationFn: (record: TallyRecord) => {
      const html = buildReceiptHtml(record, settings.receipt, dateFormatter);
      const fileName = buildFileName(record.title, record.countedAt, 'pdf');
      return pTimeout(receipts.createPdf(html, fileName), { milliseconds: PDF_TIMEOUT_MS });
    },
  });

  return useExclusiveAction(async (_input, retry) => {
    const record = getRecord();
    if (!record) return;
    try {
      await shareFile(await pdfMutation.mutateAsync(record), 'pdf');
    } catch {
      showErrorToast('Could not create receipt', retry);
    }
  });
}
