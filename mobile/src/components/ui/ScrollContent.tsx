import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

interface ScrollContentProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  gap?: keyof typeof SPACING;
}

// Room above the keyboard for a `Footer` and for the focused field's error.
const FOCUSED_FIELD_CLEARANCE = 130;

/** The scrolling body of a screen. It adds the gutter and keeps the focused field visible. */
export function ScrollContent({
  gap,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, gap && { gap: SPACING[gap] }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
});
