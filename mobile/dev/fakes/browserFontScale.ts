// react-native-web has no text size setting: it reports `fontScale` 1 and ignores the scaling props.
// `adjustsFontSizeToFit` stays ignored, so text that a phone would shrink is truncated.
import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { create } from 'zustand';

/** What `forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

const useFontScale = create<number>(() => 1);

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function addTextScaling(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    return render(scaleTextProps(props, useFontScale()), ref);
  };
}

/** Call before the first render, so that this `Dimensions` listener precedes the app's. */
export function installFontScale(): void {
  addTextScaling(Text as unknown as ForwardRefComponent);
  addTextScaling(TextInput as unknown as ForwardRefComponent);
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = useFontScale.getState();
  });
}

/** Acts as the text size setting of a phone. */
export function setFontScale(fontScale: number): void {
  useFontScale.setState(fontScale);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
