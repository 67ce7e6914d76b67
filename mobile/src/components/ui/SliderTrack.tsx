import { Slider as BaseSlider } from '@miblanchard/react-native-slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, I18nManager, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useDirection } from '@/hooks/useDirection';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

export interface SliderThumbProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

interface SliderTrackProps extends Pick<SliderThumbProps, 'min' | 'max' | 'step'> {
  /** In ascending order of value. */
  thumbs: SliderThumbProps[];
}

const THUMB_SIZE = 28;
const THUMB_TOUCH_SIZE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// The library takes its direction from I18nManager, not from the layout around it.
const LIBRARY_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';
const CONTAINER_STYLE: ViewStyle = { height: MIN_TOUCH_SIZE, direction: LIBRARY_DIRECTION };

function SliderThumb({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: SliderThumbProps): ReactElement {
  const styles = useStyles();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onChange(Math.min(max, value + step));
    if (nativeEvent.actionName === 'decrement') onChange(Math.max(min, value - step));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={formatValue(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.thumb}
    />
  );
}

/** A track with one or two thumbs. A tap on the track moves the nearest thumb there. */
export function SliderTrack({ min, max, step, thumbs }: SliderTrackProps): ReactElement {
  const colors = useColors();
  const isMirrored = useDirection() !== LIBRARY_DIRECTION;
  const orderedThumbs = isMirrored ? [...thumbs].reverse() : thumbs;
  // The library fills the track between two thumbs, or from its own start to a single thumb.
  const isFillInverted = isMirrored && thumbs.length === 1;

  /** Converts a thumb's value to the library's, and back. */
  function convertValue(value: number): number {
    return isMirrored ? min + max - value : value;
  }

  function handleValueChange(libraryValues: number[]): void {
    libraryValues.map(convertValue).forEach((value, index) => {
      const thumb = orderedThumbs[index];
      if (thumb && value !== thumb.value) thumb.onChange(value);
    });
  }

  function renderThumb(index: number): ReactElement | undefined {
    const thumb = orderedThumbs[index];
    return thumb && <SliderThumb {...thumb} />;
  }

  return (
    <BaseSlider
      value={orderedThumbs.map((thumb) => convertValue(thumb.value))}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={handleValueChange}
      renderThumbComponent={renderThumb}
      thumbTouchSize={THUMB_TOUCH_SIZE}
      minimumTrackTintColor={isFillInverted ? colors.outline : colors.accent}
      maximumTrackTintColor={isFillInverted ? colors.accent : colors.outline}
      containerStyle={CONTAINER_STYLE}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
