import { getSearchOrigin, setPickedPoint, updateDevicePosition } from './searchArea';

const HOME = { lat: 13.7563, lng: 100.535 };
const OFFICE = { lat: 13.72, lng: 100.53 };

it('ignores a movement of a few metres', () => {
  updateDevicePosition(HOME);

  updateDevicePosition({ lat: 13.7565, lng: 100.5351 });

  expect(getSearchOrigin()).toEqual(HOME);
});

it('keeps a picked point when the device moves', () => {
  setPickedPoint(OFFICE);

  updateDevicePosition(HOME);

  expect(getSearchOrigin()).toEqual(OFFICE);
});

it('keeps following the device when its own position is picked', () => {
  updateDevicePosition(HOME);
  setPickedPoint(HOME);

  updateDevicePosition(OFFICE);

  expect(getSearchOrigin()).toEqual(OFFICE);
});
