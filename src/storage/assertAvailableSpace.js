import { AppError } from '../models/AppError.js';

// Left free for SQLite, so that text can still be saved when photos no longer fit.
const RESERVED_BYTES = 100 * 1024 * 1024;

// Photos fill a device down to RESERVED_BYTES, and its records must then still be copied.
const RESERVED_BYTES_FOR_TEXT = 10 * 1024 * 1024;

/** Throws STORAGE_FULL unless `requiredBytes` fit. `isTextOnly` is for a write without photos. */
export function assertAvailableSpace(files, requiredBytes, { isTextOnly = false } = {}) {
  const reservedBytes = isTextOnly ? RESERVED_BYTES_FOR_TEXT : RESERVED_BYTES;
  const freeBytes = files.getAvailableSpace();
  const availableBytes = Math.max(0, freeBytes - reservedBytes);
  if (requiredBytes > availableBytes) {
    const missingBytes = requiredBytes + reservedBytes - freeBytes;
    throw new AppError(
      'STORAGE_FULL',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
      { details: { requiredBytes, availableBytes, missingBytes } },
    );
  }
}
