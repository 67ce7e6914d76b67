import type { ScreenReaderAdapter } from '@/adapters/screenReader';

/** A browser cannot detect a screen reader, and react-native-web always reports one. */
export const absentScreenReader: ScreenReaderAdapter = { subscribe: () => () => {} };
