import { useWindowDimensions } from 'react-native';

const MIN_FRACTION = 0.2;
const MAX_FRACTION = 0.55;

/** Returns the `pictureFraction` that leaves `panelHeight` points for the content and footer. */
export function usePictureFraction(panelHeight: number): number {
  const { height } = useWindowDimensions();
  return Math.min(Math.max(1 - panelHeight / height, MIN_FRACTION), MAX_FRACTION);
}
