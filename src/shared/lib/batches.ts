/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The number of entries that a long operation processes between two frames. */
export const BATCH_SIZE = 250;

/** Resolves in a later task, so that pending input and rendering run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch);
    onProgress((startIndex + batch.length) / items.length);
  }
}
