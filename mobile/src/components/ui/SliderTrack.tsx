import { Slider as BaseSlider } from '@miblanchard/react-native-slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';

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
const CONTAINER_STYLE: ViewStyle = { height: MIN_TOUCH_SIZE };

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

  function handleValueChange(values: number[]): void {
    values.forEach((value, index) => {
      const thumb = thumbs[index];
      if (thumb && value !== thumb.value) thumb.onChange(value);
    });
  }

  function renderThumb(index: number): ReactElement | undefined {
    const thumb = thumbs[index];
    return thumb && <SliderThumb {...thumb} />;
  }

  return (
    <BaseSlider
      value={thumbs.map((thumb) => thumb.value)}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={handleValueChange}
      renderThumbComponent={renderThumb}
      thumbTouchSize={THUMB_TOUCH_SIZE}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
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
