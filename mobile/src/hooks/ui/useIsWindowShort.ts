import { useWindowDimensions } from 'react-native';

// In points at the default text size.
const MIN_FULL_WINDOW_HEIGHT = 560;

/** True when the text is so large that a screen's fixed bars have to drop optional lines. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_WINDOW_HEIGHT;
}
