import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { buildTeacher } from '@test/fixtures/teachers';
import { renderSearch } from '@test/search';
import { pressButton } from '@test/userActions';

const location = { lat: 13.74, lng: 100.55 };
const TEACHERS = [
  buildTeacher(),
  buildTeacher({ id: 'teacher-2', name: 'Anan K.', location, pricePerHourSatang: 75_000 }),
  buildTeacher({ id: 'teacher-3', name: 'Mei L.', location, pricePerHourSatang: 50_000 }),
];

async function openMap(window = { width: 390, height: 844, fontScale: 1 }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, scale: 2 });
  await renderSearch(TEACHERS);
  await pressButton('Map');
  fireEvent(screen.getByTestId('map-overlay'), 'layout', {
    nativeEvent: { layout: { height: 188 } },
  });
}

function zoomToNearestTeacher(span) {
  const region = { center: TEACHERS[0].location, latSpan: span, lngSpan: span };
  fireEvent(screen.getByTestId('map'), 'regionChange', region);
}

it('starts with the card of the nearest teacher', async () => {
  await openMap();

  expect(screen.getByTestId('teacher-row')).toHaveTextContent(/Ploy S\./);
});

it.each([
  { width: 320, height: 568, fontScale: 1 },
  { width: 390, height: 844, fontScale: 2 },
])('starts without a card, which would cover the map, at %j', async (window) => {
  await openMap(window);

  expect(screen.queryByTestId('teacher-row')).not.toBeOnTheScreen();
});

it('opens a marker in a sheet on a small phone', async () => {
  await openMap({ width: 320, height: 568, fontScale: 1 });

  await pressButton('2 teachers, from ฿500 an hour');

  expect(screen.getByRole('heading', { name: 'In this area' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('teacher-row')).toHaveLength(2);
});

it('frames the markers above the buttons and the cards', async () => {
  await openMap();

  expect(screen.getByTestId('map')).toHaveProp('bottomInset', 188);
});

it('shows a card for each teacher of a shared marker', async () => {
  await openMap();

  await pressButton('2 teachers, from ฿500 an hour');

  expect(screen.getByText('Anan K.')).toBeOnTheScreen();
  expect(screen.getByText('Mei L.')).toBeOnTheScreen();
});

it('merges markers that would overlap after zooming out', async () => {
  await openMap();

  zoomToNearestTeacher(1);

  expect(screen.getByRole('button', { name: '3 teachers, from ฿500 an hour' })).toBeOnTheScreen();
});

it('counts the teachers who are out of view', async () => {
  await openMap();

  zoomToNearestTeacher(0.01);

  expect(screen.getByRole('button', { name: '2 more' })).toBeOnTheScreen();
});

it('shows a message in a build without a map', async () => {
  getAdapters().map.isAvailable.mockReturnValue(false);

  await openMap();

  expect(screen.getByText('The map is not available')).toBeOnTheScreen();
});
