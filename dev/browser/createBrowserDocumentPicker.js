function chooseFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserDocumentPicker({ files, createCacheUri }) {
  return {
    async pickFile() {
      const file = await chooseFile();
      if (!file) return null;
      const uri = files.addFile(createCacheUri(), new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name, release: () => files.remove(uri) };
    },
  };
}
