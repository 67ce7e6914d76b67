import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';

type MessageScreenProps = PropsWithChildren<ComponentProps<typeof EmptyState>>;

/** A message that replaces a screen or the whole app. `children` are secondary actions. */
export function MessageScreen({ children, ...messageProps }: MessageScreenProps): ReactElement {
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState {...messageProps} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
});
