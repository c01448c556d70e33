export function CatalogDetailScreen() {
  return null;
}
