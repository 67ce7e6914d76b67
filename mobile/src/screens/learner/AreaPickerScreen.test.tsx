import { fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { getSearchOrigin } from '@/store/searchArea';
import { useSearchFilters } from '@/store/searchFilters';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { AreaPickerScreen } from './AreaPickerScreen';

it('searches around the confirmed pin', async () => {
  await renderScreen(AreaPickerScreen);
  fireEvent(screen.getByTestId('map'), 'centerChange', { lat: 18.79, lng: 98.98 });

  await pressButton('Search this area');

  expect(getSearchOrigin()).toEqual({ lat: 18.79, lng: 98.98 });
});

it('saves the distance with the area', async () => {
  await renderScreen(AreaPickerScreen);
  await pressButton('Increase: Distance');

  await pressButton('Search this area');

  expect(useSearchFilters.getState().radiusKm).toBe(11);
});

it('takes the current position in a build without a map', async () => {
  getAdapters().map.isAvailable.mockReturnValue(false);
  await renderScreen(AreaPickerScreen);

  await pressButton('Use my location');

  expect(getSearchOrigin()).toEqual({ lat: 13.7563, lng: 100.535 });
});

it('says that location services are off', async () => {
  getAdapters().location.getPosition.mockResolvedValue(null);
  await renderScreen(AreaPickerScreen);

  await pressButton('Use my location');

  expect(screen.getByText(/^Location is switched off/)).toBeOnTheScreen();
});
