import { fireEvent, screen } from '@testing-library/react-native';

import { buildSavedAddress } from '@test/fixtures/request';
import { buildTeacher } from '@test/fixtures/teachers';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime } from '@test/renderScreen';
import { mockRequestApi, renderRequestForm, sendRequest } from '@test/requestForm';
import { pickMapPoint, pressButton, pressControl } from '@test/userActions';

const SCHOOL = buildSavedAddress({ id: 'address-2', name: 'School', address: 'Music room' });

async function renderWithAddresses(addresses) {
  mockApi.onGet('/me/addresses').reply(200, buildPage(addresses));
  await renderRequestForm();
  await pressControl('radio', '10:00');
}

async function enterPin({ name = '' } = {}) {
  await pressButton(/Lesson address/);
  await pickMapPoint({ lat: 13.7, lng: 100.5 });
  fireEvent.changeText(screen.getByLabelText('Address details'), ' Soi 5 ');
  fireEvent.changeText(screen.getByLabelText('Save as (optional)'), name);
  await advanceTime(10);
}

beforeEach(mockRequestApi);

it('names a missing address and sends nothing', async () => {
  await renderWithAddresses([]);

  expect(await sendRequest()).toBeUndefined();
  expect(screen.getByText('Add the address of the lesson')).toBeOnTheScreen();
});

it('sends another saved address', async () => {
  await renderWithAddresses([buildSavedAddress(), SCHOOL]);

  await pressButton(/Home/);
  await pressControl('radio', /School/);

  expect(await sendRequest()).toMatchObject({ addressLabel: 'School', address: 'Music room' });
});

it('sends an unnamed pin without saving it', async () => {
  await renderWithAddresses([]);
  await enterPin();

  await pressButton('Use this address');

  expect(await sendRequest()).toMatchObject({ address: 'Soi 5', lat: 13.7, lng: 100.5 });
  expect(listRequests('post', '/me/addresses')).toEqual([]);
});

it('offers to save a first address as Home', async () => {
  await renderWithAddresses([]);

  await pressButton(/Lesson address/);

  expect(screen.getByLabelText('Save as (optional)')).toHaveDisplayValue('Home');
});

it('saves a pin under its name', async () => {
  mockApi.onPost('/me/addresses').reply(201, SCHOOL);
  await renderWithAddresses([]);
  await enterPin({ name: 'School' });

  await pressButton('Use this address');

  const [{ body }] = listRequests('post', '/me/addresses');
  expect(body).toEqual({ name: 'School', address: 'Soi 5', lat: 13.7, lng: 100.5 });
});

it('refuses a pin outside the travel radius', async () => {
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher({ isWithinTravelRadius: false }));
  await renderWithAddresses([]);

  await enterPin();

  expect(screen.getByText(/^Ploy travels up to 10 km/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this address' })).toBeDisabled();
});

it('explains an address that the server refuses', async () => {
  mockApi.onPost('/bookings').reply(replyWithError(422, 'outside_travel_radius'));
  await renderWithAddresses([SCHOOL]);

  await sendRequest();

  expect(screen.getByText(/^Ploy travels up to 10 km/)).toBeOnTheScreen();
});
