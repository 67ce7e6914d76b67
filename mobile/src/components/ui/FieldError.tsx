import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ErrorMessage } from './Notice';

/** Shows and announces the error of a control that is not a text field. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <View style={styles.container}>
      <ErrorMessage message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
});
