import { type ReactElement, type RefAttributes, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList throws when a late
 * layout event names a removed index (https://github.com/Shopify/flash-list/issues/2291), so each
 * event goes to the cell's current handler, or nowhere once the cell has unmounted.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ViewProps & RefAttributes<View>): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
