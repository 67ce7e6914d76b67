import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import { SECOND_MS } from '@/utils/dates';

import { getLastCode } from './devApi';

/** The development server delivers no code, so this shows the last one that it logged. */
export function LastCodePill(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { data: sentCode } = useQuery({
    queryKey: ['lastCode'],
    queryFn: getLastCode,
    refetchInterval: SECOND_MS,
    gcTime: 0,
  });

  if (!sentCode) return null;
  return (
    <Badge
      tone="warning"
      icon="flask"
      label={`Test code ${sentCode.code}`}
      style={[styles.pill, { top: insets.top + SPACING.gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', end: SPACING.gutter },
});
