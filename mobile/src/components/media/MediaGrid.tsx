import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// By column count. Three cells of exactly a third can overflow the row and wrap.
const CELL_WIDTHS = { 1: '100%', 2: '50%', 3: '33.3%' } as const;

interface MediaGridProps extends PropsWithChildren {
  columnCount: keyof typeof CELL_WIDTHS;
}

const CELL_PADDING = 3;

export function MediaGrid({ columnCount, children }: MediaGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: CELL_WIDTHS[columnCount] }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
