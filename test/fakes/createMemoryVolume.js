import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/**
 * The primitive operations under createFileStore, on a Map keyed by URI. `onChange(uri)` follows
 * every mutation; the browser stand-in persists its files through it.
 */
export function createMemoryVolume({ entries = new Map(), onChange = () => {} } = {}) {
  function setEntry(uri, bytes) {
    entries.set(uri, { bytes, modifiedTime: Date.now() });
    onChange(uri);
  }

  function remove(uri) {
    entries.delete(uri);
    onChange(uri);
  }

  // The buffer doubles when it grows, so that writing an archive in chunks takes linear time.
  function append(uri, chunk) {
    const { bytes } = entries.get(uri);
    const size = bytes.length + chunk.length;
    const isFitting = size <= bytes.buffer.byteLength;
    const grownBytes = new Uint8Array(
      isFitting ? bytes.buffer : new ArrayBuffer(Math.max(size, bytes.length * 2)),
      0,
      size,
    );
    if (!isFitting) grownBytes.set(bytes);
    grownBytes.set(chunk, bytes.length);
    setEntry(uri, grownBytes);
  }

  return {
    documentUri: 'file:///app/documents/',
    cacheUri: 'file:///app/cache/',
    externalUri: 'content://external/',
    getStats(uri) {
      const entry = entries.get(uri);
      return entry ? { size: entry.bytes.length, modifiedTime: entry.modifiedTime } : null;
    },
    getMd5: (uri) => bytesToHex(md5(entries.get(uri).bytes)),
    list: (directoryUri) =>
      [...entries.keys()]
        .filter((uri) => uri.startsWith(directoryUri))
        .map((uri) => uri.slice(directoryUri.length))
        .filter((name) => !name.includes('/')),
    read: (uri, offset, length) => entries.get(uri).bytes.slice(offset, offset + length),
    /** Keeps `bytes` without copying, so that several files can share one array. */
    store: setEntry,
    truncate: (uri) => setEntry(uri, new Uint8Array(0)),
    append,
    rename(sourceUri, targetUri) {
      entries.set(targetUri, entries.get(sourceUri));
      onChange(targetUri);
      remove(sourceUri);
    },
    remove,
  };
}
