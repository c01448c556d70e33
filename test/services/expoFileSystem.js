// The adapters run on expo-file-system's JavaScript, over the native mock that the library ships.
import { Directory, File, Paths } from 'expo-file-system';

export const PICKED_CONTENT_URI = 'content://documents/tree/primary%3ADocuments';

export function resetFileSystem() {
  jest.restoreAllMocks();
  for (const directory of [Paths.document, Paths.cache, new Directory(PICKED_CONTENT_URI)]) {
    directory.create({ overwrite: true, intermediates: true });
  }
}

export function createFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(content);
  return uri;
}

export function setAvailableSpace(size) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(size);
}

export function pickDirectoryAt(uri) {
  const directory = new Directory(uri);
  directory.create({ idempotent: true, intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
}

/** Replaces members of the next handle that File.open returns. */
export function overrideNextHandle(members) {
  const { open } = File.prototype;
  const spy = jest.spyOn(File.prototype, 'open').mockImplementation(function openOnce(mode) {
    spy.mockRestore();
    return Object.defineProperties(
      open.call(this, mode),
      Object.getOwnPropertyDescriptors(members),
    );
  });
}

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

export const withCode = (code) => expect.objectContaining({ code });
