export function PersonsSection() {
  return null;
}
