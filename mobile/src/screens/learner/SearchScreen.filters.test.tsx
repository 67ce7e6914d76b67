import { act, fireEvent, screen } from '@testing-library/react-native';

import { replaceSearchFilters, useSearchFilters } from '@/store/searchFilters';
import { getLastSearchQuery, renderSearch } from '@test/search';
import { pressButton, pressControl } from '@test/userActions';

async function openFilters() {
  await renderSearch();
  await pressButton('Filters');
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('combines the filters in one request', async () => {
  await openFilters();
  await pressButton('Decrease: Distance');
  await pressButton('Decrease: Highest price');
  await pressControl('radio', 'Rated 4.5 or higher');
  await pressControl('checkbox', '日本語');

  await pressButton('Show teachers');

  expect(getLastSearchQuery()).toMatchObject({
    radiusKm: '9',
    maxPriceSatang: '195000',
    minRating: '4.5',
    language: 'ja',
  });
});

it('searches by weekday, part of the day and age group', async () => {
  await openFilters();
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', /Morning/);
  await pressControl('checkbox', 'Children');

  await pressButton('Show teachers');

  expect(getLastSearchQuery()).toMatchObject({
    weekdays: '5',
    dayPeriods: 'morning',
    ageGroup: 'children',
  });
});

it.each([
  [{ weekdays: [5, 6], dayPeriods: ['morning'] }, 'Sat, Sun · Morning'],
  [{ ageGroup: 'children' }, 'Children'],
  [{ radiusKm: 25 }, '25 km'],
  [{ minPriceSatang: 40_000, maxPriceSatang: 70_000 }, '฿400–฿700'],
  [{ maxPriceSatang: 70_000 }, 'Up to ฿700'],
  [{ minRating: 4.5 }, '★ 4.5+'],
  [{ language: ['en', 'ja'] }, 'English, 日本語'],
])('removes %j with the chip "%s"', async (filters, label) => {
  await renderSearch();
  act(() => replaceSearchFilters({ radiusKm: 10, ...filters }));

  await pressButton(`Remove filter: ${label}`);

  expect(useSearchFilters.getState()).toEqual({ radiusKm: 10 });
});

it('sets no upper price while the thumb is at the end of the track', async () => {
  await openFilters();
  adjustSlider('Lowest price', 'increment');
  adjustSlider('Highest price', 'increment');

  await pressButton('Show teachers');

  expect(getLastSearchQuery()).toEqual({
    lat: '13.7563',
    lng: '100.535',
    radiusKm: '10',
    minPriceSatang: '5000',
  });
});

it('adjusts the distance with a screen reader', async () => {
  await openFilters();

  adjustSlider('Distance', 'increment');

  expect(screen.getByRole('adjustable', { name: 'Distance' })).toHaveAccessibilityValue({
    text: '11 km',
  });
});

it('counts a price range as one active filter', async () => {
  await openFilters();
  adjustSlider('Lowest price', 'increment');
  adjustSlider('Highest price', 'decrement');

  await pressButton('Show teachers');

  expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
});

it('applies nothing when the sheet is closed', async () => {
  await openFilters();
  await pressControl('checkbox', 'English');

  await pressButton('Close');

  expect(getLastSearchQuery().language).toBeUndefined();
});

it('resets the choices on Clear', async () => {
  await openFilters();
  await pressControl('checkbox', 'English');

  await pressButton('Clear');

  expect(screen.getByRole('checkbox', { name: 'English' })).not.toBeChecked();
});
