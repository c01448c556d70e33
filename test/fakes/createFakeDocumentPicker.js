/**
 * The `documentPicker` service. Unscripted, the user cancels.
 *
 * Controls:
 *   setNextFile({ name, bytes, isStreaming })  the next pickFile(); `bytes` may be text. A streaming
 *                                              provider's file is unreadable without copyToCache
 *   getPicks()                                 [{ uri, copyToCache, isReleased }], oldest first
 */
export function createFakeDocumentPicker({ files, cacheUri, externalUri }) {
  const nextFiles = [];
  const picks = [];

  return {
    async pickFile({ copyToCache = false } = {}) {
      const file = nextFiles.shift();
      if (!file) return null;
      const { name = 'picked.zip', bytes, isStreaming = false } = file;
      const rootUri = copyToCache ? cacheUri : externalUri;
      const uri = `${rootUri}DocumentPicker/${picks.length + 1}/${encodeURIComponent(name)}`;
      if (copyToCache || !isStreaming) files.addFile(uri, bytes);
      const pick = { uri, copyToCache, isReleased: false };
      picks.push(pick);
      return {
        uri,
        name,
        release() {
          pick.isReleased = true;
          if (copyToCache) files.remove(uri);
        },
      };
    },

    setNextFile: (file) => void nextFiles.push(file),
    getPicks: () => [...picks],
  };
}
