import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

/** Keeps the greatest height that its content has had, so that nothing below it moves up. */
export function NonShrinkingView({ children }: PropsWithChildren): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </View>
  );
}
