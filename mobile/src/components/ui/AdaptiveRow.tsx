import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';

import { Column, Row } from './Stack';

interface AdaptiveRowProps extends ComponentProps<typeof Column> {
  /** An avatar or artwork. */
  leading?: ReactNode;
  /** A value, badge or control. */
  trailing?: ReactNode;
  /** Decorative: large text takes its space. */
  illustration?: ReactNode;
}

/** Text between `leading` and `trailing`, which move above and below it at large text sizes. */
export function AdaptiveRow({
  leading,
  trailing,
  illustration,
  children,
  style,
  ...rowProps
}: AdaptiveRowProps): ReactElement {
  const isStacked = useIsWindowNarrow();
  return (
    <Row gap="md" style={[style, isStacked && styles.stacked]} {...rowProps}>
      {leading}
      <Column isFlexible={!isStacked} style={isStacked && styles.fullWidth}>
        {children}
      </Column>
      {trailing}
      {!isStacked && illustration}
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs },
  fullWidth: { alignSelf: 'stretch' },
});
