import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isClientError } from '@/api/errors';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import { SECOND_MS } from '@/utils/dates';

import { getLastCode } from './devApi';

/** The development server delivers no code, so this shows the last one that it logged. */
export function LastCodePill(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { data: sentCode, error } = useQuery({
    queryKey: ['lastCode'],
    queryFn: getLastCode,
    refetchInterval: ({ state }) => !isClientError(state.error) && SECOND_MS,
    gcTime: 0,
  });

  // The server refuses any device but its own computer.
  if (!sentCode && !isClientError(error)) return null;
  return (
    <Badge
      tone="warning"
      icon="flask"
      label={sentCode ? `Test code ${sentCode.code}` : 'The code is in the terminal'}
      style={[styles.pill, { top: insets.top + SPACING.gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', end: SPACING.gutter },
});
