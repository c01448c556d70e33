import { AppError } from '../models/AppError.js';

// Left free for SQLite, so that text can still be saved when files no longer fit.
const RESERVED_BYTES = 100 * 1024 * 1024;

export function assertAvailableSpace(files, requiredBytes) {
  const availableBytes = Math.max(0, files.getAvailableSpace() - RESERVED_BYTES);
  if (requiredBytes > availableBytes) {
    throw new AppError(
      'STORAGE_FULL',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
      { details: { requiredBytes, availableBytes } },
    );
  }
}
