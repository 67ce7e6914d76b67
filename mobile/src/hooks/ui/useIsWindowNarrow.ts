import { useWindowDimensions } from 'react-native';

// In points at the default text size.
const MIN_FULL_WINDOW_WIDTH = 295;

/** True when the text is so large that a label needs the whole width of its row. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_WINDOW_WIDTH;
}
