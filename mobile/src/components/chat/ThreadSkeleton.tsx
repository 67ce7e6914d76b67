import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/theme';

export function ThreadSkeleton(): ReactElement {
  return (
    <Column gap="sm" style={styles.thread}>
      <SkeletonBlock width="72%" height={84} borderRadius={RADIUS.lg} />
      <Column style={styles.own}>
        <SkeletonBlock width="60%" height={60} borderRadius={RADIUS.lg} />
      </Column>
      <SkeletonBlock width="50%" height={60} borderRadius={RADIUS.lg} />
      <Column style={styles.own}>
        <SkeletonBlock width="72%" height={84} borderRadius={RADIUS.lg} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { paddingTop: SPACING.lg },
  own: { alignItems: 'flex-end' },
});
