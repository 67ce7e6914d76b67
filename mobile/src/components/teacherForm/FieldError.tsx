import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The error below a control that is not a text field. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text variant="caption" color="error" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.xs },
});
