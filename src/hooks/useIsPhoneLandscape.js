import { useWindowDimensions } from 'react-native';

const PHONE_LANDSCAPE_MAX_HEIGHT = 480;

export function useIsPhoneLandscape() {
  const { width, height } = useWindowDimensions();
  return width > height && height <= PHONE_LANDSCAPE_MAX_HEIGHT;
}
