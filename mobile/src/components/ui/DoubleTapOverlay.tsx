import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';

/**
 * Covers the screen just after it mounts. Put it after a sheet that asks for a confirmation, so
 * that the second tap of a double tap does not answer it.
 */
export function DoubleTapOverlay(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  // A collapsed view has no native view, so it would receive no touch.
  return <View testID="double-tap-overlay" collapsable={false} style={StyleSheet.absoluteFill} />;
}
