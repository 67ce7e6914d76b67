import { Slider as BaseSlider } from '@miblanchard/react-native-slider';
import { render, screen } from '@testing-library/react-native';

import { setLanguage } from '@/store/language';

import { SliderTrack } from './SliderTrack';

const RANGE = { min: 0, max: 100, step: 10 };
const LOWER_THUMB = { ...RANGE, value: 10, formatValue: String, onChange: jest.fn() };
const UPPER_THUMB = { ...RANGE, value: 40, formatValue: String, onChange: jest.fn() };

/** Returns the library's props. Its values grow to the right, because `I18nManager.isRTL` is false. */
async function renderTrack(language) {
  await setLanguage(language);
  render(<SliderTrack {...RANGE} thumbs={[LOWER_THUMB, UPPER_THUMB]} />);
  return screen.UNSAFE_getByType(BaseSlider).props;
}

it.each([
  ['en', [10, 40]],
  ['ar', [60, 90]],
])('in %s draws the thumbs at %j from the left', async (language, expectedPositions) => {
  const { value } = await renderTrack(language);

  expect(value).toEqual(expectedPositions);
});

it.each([
  ['en', [20, 40]],
  ['ar', [60, 80]],
])('in %s reports a drag to %j to the lower thumb alone', async (language, positions) => {
  const { onValueChange } = await renderTrack(language);

  onValueChange(positions);

  expect(LOWER_THUMB.onChange).toHaveBeenCalledWith(20);
  expect(UPPER_THUMB.onChange).not.toHaveBeenCalled();
});
