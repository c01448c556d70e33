export function MonumentScreen() {
  return null;
}
