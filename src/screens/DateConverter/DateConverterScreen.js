export function DateConverterScreen() {
  return null;
}
