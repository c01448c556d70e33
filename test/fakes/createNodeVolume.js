import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

function createParentDirectory(uri) {
  fs.mkdirSync(path.dirname(fileURLToPath(uri)), { recursive: true });
}

// The read fills the buffer, so it needs no zeroing.
const allocateBytes = (length) => new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);

/** Reads on another thread, as expo-file-system's `bytes()` does. */
async function readAll(uri, length) {
  const bytes = allocateBytes(length);
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  try {
    const { bytesRead } = await promisify(fs.read)(descriptor, bytes, 0, length, 0);
    return bytes.subarray(0, bytesRead);
  } finally {
    fs.closeSync(descriptor);
  }
}

function read(uri, offset, length) {
  const bytes = allocateBytes(length);
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  try {
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

/** The primitive operations under createFileStore, on real files below `directory`. */
export function createNodeVolume(directory) {
  const rootUri = pathToFileURL(path.resolve(directory)).href;

  return {
    documentUri: `${rootUri}/documents/`,
    cacheUri: `${rootUri}/cache/`,
    externalUri: `${rootUri}/external/`,
    getStats(uri) {
      const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? { size: stats.size, modifiedTime: Math.floor(stats.mtimeMs) } : null;
    },
    getMd5: (uri) =>
      createHash('md5')
        .update(fs.readFileSync(fileURLToPath(uri)))
        .digest('hex'),
    list(directoryUri) {
      if (!fs.existsSync(fileURLToPath(directoryUri))) return [];
      return fs
        .readdirSync(fileURLToPath(directoryUri), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => encodeURIComponent(entry.name));
    },
    read,
    readAll,
    truncate(uri) {
      createParentDirectory(uri);
      fs.writeFileSync(fileURLToPath(uri), '');
    },
    append: (uri, bytes) => fs.appendFileSync(fileURLToPath(uri), bytes),
    rename(sourceUri, targetUri) {
      createParentDirectory(targetUri);
      fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(targetUri));
    },
    remove: (uri) => fs.rmSync(fileURLToPath(uri)),
  };
}
