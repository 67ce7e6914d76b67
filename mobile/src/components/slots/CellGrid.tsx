import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';

const MAX_COLUMN_COUNT = 4;

/** Equal columns for times or dates. Large text gets fewer. */
export function CellGrid({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(MAX_COLUMN_COUNT / fontScale));
  // Rounded down, because three cells of exactly a third can overflow the row and wrap.
  const widthPercent = Math.floor(100 / columnCount);
  return (
    <Row isWrapping style={styles.grid}>
      {Children.map(children, (cell) => (
        <View style={[styles.column, { width: `${widthPercent}%` }]}>{cell}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  column: { padding: SPACING.xs },
});
