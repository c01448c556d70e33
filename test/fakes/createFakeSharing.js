import { AppError } from '../../src/models/AppError.js';

/**
 * The `sharing` service.
 *
 * Controls:
 *   getShares()       [{ path, mimeType }], oldest first; files.getBytes(path) reads one
 *   failNextShare()   the next shareFile() rejects with SHARE_FAILED
 */
export function createFakeSharing({ files }) {
  const shares = [];
  let isNextShareFailing = false;

  return {
    async shareFile(path, mimeType) {
      const isFailing = isNextShareFailing || !files.exists(path);
      isNextShareFailing = false;
      if (isFailing) throw new AppError('SHARE_FAILED', `Cannot share ${path}`);
      shares.push({ path, mimeType });
    },

    getShares: () => [...shares],
    failNextShare: () => void (isNextShareFailing = true),
  };
}
