import { shareAsync } from 'expo-sharing';
import { AppError } from '../models/AppError.js';
import { getUri } from './fileUris.js';

export const sharing = {
  /** Resolves when the sheet closes, also on cancel, and the receiver may read the file later. */
  async shareFile(path, mimeType) {
    try {
      await shareAsync(getUri(path), { mimeType });
    } catch (cause) {
      throw new AppError('SHARE_FAILED', `Cannot share ${path}: ${cause.message}`, { cause });
    }
  },
};
