// The adapters run on expo-file-system's JavaScript, over the native mock that the library ships.
import { Directory, File, Paths } from 'expo-file-system';

export const PICKED_CONTENT_URI = 'content://documents/tree/primary%3ADocuments';

// The mock's Directory.info() returns percent-encoded names; Android and iOS return plain ones.
function decodeListedNames() {
  const { info } = Directory.prototype;
  jest.spyOn(Directory.prototype, 'info').mockImplementation(function getDecodedInfo() {
    const result = info.call(this);
    return { ...result, files: result.files.map(decodeURIComponent) };
  });
}

export function resetFileSystem() {
  jest.restoreAllMocks();
  decodeListedNames();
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
