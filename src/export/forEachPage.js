import { createYielder } from '../storage/createYielder.js';

const PAGE_SIZE = 100;

/** Awaits `processPage(page, startIndex)` for each page of `items`, yielding between the pages. */
export async function forEachPage(
  items,
  { signal, onProgress, pageSize = PAGE_SIZE },
  processPage,
) {
  const yieldIfDue = createYielder(signal);
  for (let startIndex = 0; startIndex < items.length; startIndex += pageSize) {
    await yieldIfDue();
    await processPage(items.slice(startIndex, startIndex + pageSize), startIndex);
    onProgress?.(Math.min(1, (startIndex + pageSize) / items.length));
  }
}
