export function EpitaphSection() {
  return null;
}
