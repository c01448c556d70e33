import { createFileStore } from './createFileStore.js';

/**
 * The `files` service. It has the controls of createFileStore, and:
 *   setNextDirectory(name)   what the next pickDirectory() picks; null cancels; default 'Downloads'
 *   getSavedFiles()          [{ directoryName, fileName, mimeType, uri }] created in picked directories
 */
export function createFakeFiles(volume) {
  const fileStore = createFileStore(volume);
  const nextDirectoryNames = [];
  const savedFiles = [];

  function createFile(directoryName, requestedName, mimeType) {
    const getUri = (name) =>
      `${volume.externalUri}${encodeURIComponent(directoryName)}/${encodeURIComponent(name)}`;
    let fileName = requestedName;
    for (let copyNumber = 1; fileStore.exists(getUri(fileName)); copyNumber += 1) {
      fileName = requestedName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
    }
    const uri = getUri(fileName);
    fileStore.openWriter(uri).close();
    savedFiles.push({ directoryName, fileName, mimeType, uri });
    return uri;
  }

  return {
    ...fileStore,
    async pickDirectory() {
      const name = nextDirectoryNames.length > 0 ? nextDirectoryNames.shift() : 'Downloads';
      if (name === null) return null;
      return { name, createFile: (fileName, mimeType) => createFile(name, fileName, mimeType) };
    },

    setNextDirectory: (name) => void nextDirectoryNames.push(name),
    getSavedFiles: () => savedFiles.filter(({ uri }) => fileStore.exists(uri)),
  };
}
