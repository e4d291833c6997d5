import { BATCH_SIZE, type ProgressListener } from '~/shared/lib';
import type { EntryRepository } from '~/shared/services';
import type { Entry, EntryPageRequest } from '~/shared/types';

/** Passes every entry to `onBatch`, oldest first, one batch in memory at a time. Returns their count. */
export async function readAllEntries(
  repository: EntryRepository,
  onBatch: (entries: Entry[]) => void,
  onProgress: ProgressListener,
): Promise<number> {
  const totalCount = await repository.countAll();
  const request: EntryPageRequest = {
    sort: 'oldest',
    limit: BATCH_SIZE,
    cursor: null,
    search: null,
  };
  let cursor = request.cursor;
  let readCount = 0;

  do {
    const page = await repository.listPage({ ...request, cursor });
    if (page.entries.length === 0) break;
    onBatch(page.entries);
    readCount += page.entries.length;
    onProgress(readCount / totalCount);
    cursor = page.nextCursor;
  } while (cursor);

  return readCount;
}
