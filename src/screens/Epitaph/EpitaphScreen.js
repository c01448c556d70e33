export function EpitaphScreen() {
  return null;
}
