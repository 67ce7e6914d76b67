import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { QueryContent } from './QueryContent';

type InlineQueryStateProps = Omit<ComponentProps<typeof QueryContent>, 'children'>;

/** The loading, error or offline state of one section of a screen. Renders nothing with data. */
export function InlineQueryState(queryProps: InlineQueryStateProps): ReactElement {
  return (
    <View style={styles.fullWidth}>
      <QueryContent {...queryProps}>{() => null}</QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each state of `QueryContent` adds the gutter, which the section already has.
  fullWidth: { marginHorizontal: -SPACING.gutter },
});
