import { yieldToInterface } from '../../src/storage/createYielder.js';
import { TEMPORARY_DIRECTORY } from '../../src/storage/paths.js';
import { createMemoryVolume } from '../../test/fakes/createMemoryVolume.js';

// `files` maps a URI to { contentId, modifiedTime }, and `contents` maps a contentId to bytes. The
// sample photos share a few arrays, and each array is stored once.
const STORE_NAMES = ['files', 'contents'];

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openIndexedDatabase() {
  const request = indexedDB.open('lapidarium-files');
  request.onupgradeneeded = () => {
    STORE_NAMES.forEach((name) => request.result.createObjectStore(name));
  };
  return waitForRequest(request);
}

async function readStore(database, name) {
  const store = database.transaction(name).objectStore(name);
  const [keys, values] = await Promise.all(
    [store.getAllKeys(), store.getAll()].map(waitForRequest),
  );
  return new Map(keys.map((key, index) => [key, values[index]]));
}

async function loadEntries(database, contentIds) {
  const contents = await readStore(database, 'contents');
  const entries = new Map();
  const unusedContentIds = new Set(contents.keys());
  for (const [uri, { contentId, modifiedTime }] of await readStore(database, 'files')) {
    const bytes = contents.get(contentId);
    entries.set(uri, { bytes, modifiedTime });
    contentIds.set(bytes, contentId);
    unusedContentIds.delete(contentId);
  }
  const contentStore = database.transaction('contents', 'readwrite').objectStore('contents');
  unusedContentIds.forEach((contentId) => contentStore.delete(contentId));
  return entries;
}

/** A memory volume whose document directory is mirrored to IndexedDB, to survive a reload. */
export async function openPersistentVolume() {
  const database = await openIndexedDatabase();
  const contentIds = new WeakMap();
  const entries = await loadEntries(database, contentIds);
  const changedUris = new Set();
  let lastCommit = Promise.resolve();

  function persistEntry(transaction, uri) {
    const entry = entries.get(uri);
    if (!entry) {
      transaction.objectStore('files').delete(uri);
      return;
    }
    const { bytes, modifiedTime } = entry;
    if (!contentIds.has(bytes)) {
      contentIds.set(bytes, crypto.randomUUID());
      transaction.objectStore('contents').put(bytes.slice(), contentIds.get(bytes));
    }
    transaction.objectStore('files').put({ contentId: contentIds.get(bytes), modifiedTime }, uri);
  }

  function persistChanges() {
    const transaction = database.transaction(STORE_NAMES, 'readwrite');
    changedUris.forEach((uri) => persistEntry(transaction, uri));
    changedUris.clear();
    return new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
  }

  // A file that is written in chunks is persisted once it has moved out of the temporary directory.
  function schedulePersistence(uri) {
    const isTemporary = uri.startsWith(`${volume.documentUri}${TEMPORARY_DIRECTORY}/`);
    if (isTemporary || !uri.startsWith(volume.documentUri)) return;
    if (changedUris.size === 0) lastCommit = yieldToInterface().then(persistChanges);
    changedUris.add(uri);
  }

  const volume = createMemoryVolume({ entries, onChange: schedulePersistence });
  return { ...volume, waitUntilPersisted: () => lastCommit };
}
