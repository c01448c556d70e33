import { createFakeFiles } from '../../test/fakes/createFakeFiles.js';

const PATH_METHODS = [
  'exists',
  'getSize',
  'getModifiedTime',
  'getMd5',
  'remove',
  'move',
  'readBytes',
  'readText',
  'openReader',
  'getBytes',
];

// <Image> needs a blob URL. Its fragment names the file, so the URL is still a valid path.
const toPath = (path) => (path.startsWith('blob:') ? decodeURIComponent(path.split('#')[1]) : path);

/** The `files` stand-in. A file saved to a picked directory is passed to `downloadFile`. */
export function createBrowserFiles(volume, downloadFile) {
  const files = createFakeFiles(volume);
  const blobUrls = new Map();

  function getUri(path) {
    const uri = files.getUri(toPath(path));
    const key = `${uri} ${files.getSize(uri)} ${files.getModifiedTime(uri)}`;
    if (!blobUrls.has(key)) {
      const bytes = files.exists(uri) ? files.getBytes(uri) : '';
      blobUrls.set(key, `${URL.createObjectURL(new Blob([bytes]))}#${encodeURIComponent(uri)}`);
    }
    return blobUrls.get(key);
  }

  function download(path, mimeType) {
    const uri = files.getUri(toPath(path));
    const fileName = decodeURIComponent(uri.split('/').at(-1));
    downloadFile({ fileName, mimeType, bytes: files.getBytes(uri) });
  }

  function downloadIfSaved(path) {
    const savedFile = files.getSavedFiles().find(({ uri }) => uri === path);
    if (savedFile) download(path, savedFile.mimeType);
  }

  return {
    ...files,
    ...Object.fromEntries(
      PATH_METHODS.map((name) => [name, (...paths) => files[name](...paths.map(toPath))]),
    ),
    getUri,
    download,
    async copy(from, to) {
      await files.copy(toPath(from), to);
      downloadIfSaved(to);
    },
    openWriter(path) {
      const writer = files.openWriter(path);
      return {
        write: writer.write,
        close() {
          writer.close();
          downloadIfSaved(path);
        },
      };
    },
  };
}
