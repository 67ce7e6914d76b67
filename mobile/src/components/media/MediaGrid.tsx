import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface MediaGridProps extends PropsWithChildren {
  columnCount: number;
}

const CELL_PADDING = 3;

export function MediaGrid({ columnCount, children }: MediaGridProps): ReactElement {
  // Rounded down, because three cells of exactly a third can overflow the row and wrap.
  const widthPercent = Math.floor(1000 / columnCount) / 10;

  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
