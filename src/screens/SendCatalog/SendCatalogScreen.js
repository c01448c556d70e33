export function SendCatalogScreen() {
  return null;
}
