/** Deletes a leftover file. A failure is ignored, so that cleanup never changes a task's outcome. */
export function tryRemoveFile(files, path) {
  try {
    files.remove(path);
  } catch {
    // The file only takes space.
  }
}
