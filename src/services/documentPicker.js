import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { AppError } from '../models/AppError.js';
import { isStorageFull } from './fileErrors.js';
import { files } from './files.js';

async function getDocument(copyToCacheDirectory) {
  try {
    // Providers label ZIP files inconsistently, so a MIME filter would disable valid backups.
    return await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
  } catch (cause) {
    const code = isStorageFull(cause) ? 'STORAGE_FULL' : 'FILE_UNREADABLE';
    throw new AppError(code, `The document picker failed: ${cause.message}`, { cause });
  }
}

export const documentPicker = {
  async pickFile({ copyToCache = false } = {}) {
    // iOS always returns a temporary copy; a cache copy would be a second one.
    const isCopiedBySystem = Platform.OS === 'ios';
    const result = await getDocument(copyToCache && !isCopiedBySystem);
    if (result.canceled) return null;

    const [{ uri, name }] = result.assets;
    return {
      uri,
      name,
      release() {
        if (copyToCache || isCopiedBySystem) files.remove(uri);
      },
    };
  },
};
