import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

const HEAD_SIZE = 30;
const STEM_HEIGHT = 14;

/** A pin whose tip is at the centre of its parent. It is hollow until `isSet`. */
export function CenterPin({ isSet }: { isSet: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.head, isSet && styles.setHead]} />
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: HEAD_SIZE + STEM_HEIGHT,
    pointerEvents: 'none',
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  setHead: { borderWidth: 9, backgroundColor: colors.accent },
  stem: { width: 3, height: STEM_HEIGHT, backgroundColor: colors.text },
}));
