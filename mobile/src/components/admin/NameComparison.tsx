import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';

interface NameComparisonProps extends PropsWithChildren {
  names: { label: string; name: string }[];
}

/** A card with `names` side by side, above `children`. */
export function NameComparison({ names, children }: NameComparisonProps): ReactElement {
  const { getDisplayName } = useFormatters();
  const isNarrow = useIsWindowNarrow();
  return (
    <Card>
      <Row gap="md" isWrapping style={styles.names}>
        {names.map(({ label, name }) => (
          <Column key={label} accessible isFlexible style={isNarrow && styles.fullRow}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{getDisplayName({ name })}</Text>
          </Column>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fullRow: { minWidth: '100%' },
  names: { alignItems: 'flex-start' },
});
