export function ImportCatalogScreen() {
  return null;
}
