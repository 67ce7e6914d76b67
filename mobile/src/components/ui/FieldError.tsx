import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Notice } from './Notice';

/** Shows and announces the error of a control that is not a text field. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.container}>
      <Notice message={message} tone="error" icon="alert-circle" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
});
