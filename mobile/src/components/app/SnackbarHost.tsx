import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbar';
import { recordTap } from '@/store/taps';

const DURATION_MS = 5000;
// Clears the tab bar or a screen's footer.
const BOTTOM_OFFSET = 76;

/** Renders the message passed to `showSnackbar`. */
export function SnackbarHost(): ReactElement | null {
  const { message } = useSnackbarStore();
  useAnnouncement(message?.text);
  if (!message) return null;

  // Paper draws this button itself, so it is not a `Touchable`.
  function handleActionPress(event: GestureResponderEvent): void {
    if (recordTap(event) !== 'repeat') message?.action?.onPress();
  }

  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Snackbar
        key={message.id}
        visible
        elevation={0}
        duration={DURATION_MS}
        action={message.action && { label: message.action.label, onPress: handleActionPress }}
        onDismiss={hideSnackbar}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text color="onDark">{message.text}</Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SPACING.gutter, borderRadius: RADIUS.md },
});
