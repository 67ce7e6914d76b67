import { Slider as BaseSlider } from '@miblanchard/react-native-slider';
import { render, screen } from '@testing-library/react-native';

import { SliderTrack } from './SliderTrack';

const RANGE = { min: 0, max: 100, step: 10 };
const LOWER_THUMB = { ...RANGE, value: 10, formatValue: String, onChange: jest.fn() };
const UPPER_THUMB = { ...RANGE, value: 40, formatValue: String, onChange: jest.fn() };

it('reports a drag to the dragged thumb alone', () => {
  render(<SliderTrack {...RANGE} thumbs={[LOWER_THUMB, UPPER_THUMB]} />);

  screen.UNSAFE_getByType(BaseSlider).props.onValueChange([20, 40]);

  expect(LOWER_THUMB.onChange).toHaveBeenCalledWith(20);
  expect(UPPER_THUMB.onChange).not.toHaveBeenCalled();
});
