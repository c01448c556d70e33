import { Directory, File, Paths } from 'expo-file-system';

// Each read of Paths.document creates a native object, and a list asks for a URI per row.
let documentUri = null;

export const isAbsoluteUri = (path) => /^[a-z]+:\/\//.test(path);

/** A Storage Access Framework document on Android. */
export const isContentUri = (path) => path.startsWith('content://');

// Paths.join leaves [, ], | and ^ unescaped, and Android's URI parser rejects them.
export function getUri(path) {
  if (isAbsoluteUri(path)) return path;
  documentUri ??= Paths.document.uri;
  return documentUri + path.split('/').map(encodeURIComponent).join('/');
}

/** Always a new object, because File.move changes the uri of the object that it is called on. */
export function getFile(path) {
  return new File(getUri(path));
}

export function createParentDirectory(path) {
  if (isAbsoluteUri(path)) return;
  const uri = getUri(path);
  new Directory(uri.slice(0, uri.lastIndexOf('/'))).create({
    intermediates: true,
    idempotent: true,
  });
}
