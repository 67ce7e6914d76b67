import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateApplicationDraft } from '@/store/applicationDraft';
import { buildFormValues } from '@/utils/teacherForm';
import { PROFILE_INPUT } from '@test/fixtures/applications';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { fillField, pickMapPoint, pressButton, pressControl, setSwitch } from '@test/userActions';

import { TeacherProfileEditorScreen } from './TeacherProfileEditorScreen';

const ROUTE = '/me/teacher-profile';
const PROFILE = { ...PROFILE_INPUT, portfolio: [] };

function renderEditor(paymentMethods = ['qr', 'cash']) {
  mockApi.onGet('/config').reply(200, { paymentMethods });
  mockApi.onGet(ROUTE).reply(200, PROFILE);
  mockApi.onPut(ROUTE).reply(({ data }) => [200, { ...PROFILE, ...JSON.parse(data) }]);
  return renderScreen(TeacherProfileEditorScreen, { user: TEACHER });
}

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Your profile is saved');
  return listRequests('put', ROUTE).at(-1).body;
}

describeQueryStates({ route: ROUTE, render: renderEditor, loadedText: 'Drum teacher' });

it('disables Save while offline', async () => {
  await renderEditor();
  await fillField('About you', 'Jazz drummer.');

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves an edit with the other fields unchanged', async () => {
  await renderEditor();

  await fillField('About you', 'Jazz drummer.');

  expect(await saveProfile()).toEqual({ ...PROFILE_INPUT, bio: 'Jazz drummer.' });
});

it('saves the age groups and the minimum notice', async () => {
  await renderEditor();

  await pressControl('checkbox', 'Children');
  await pressControl('radio', '24 h');

  expect(await saveProfile()).toMatchObject({ ageGroups: ['children'], minNoticeHours: 24 });
});

it('has nothing to save after a save', async () => {
  await renderEditor();
  await fillField('About you', 'Jazz drummer.');

  await saveProfile();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps an edit when saving fails', async () => {
  mockApi.onPut(ROUTE).replyOnce(500);
  await renderEditor();
  await fillField('About you', 'Jazz drummer.');

  await pressButton('Save');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Jazz drummer.')).toBeOnTheScreen();
});

it('merges a refetched profile with an unsaved edit', async () => {
  const { queryClient } = await renderEditor();
  await fillField('About you', 'Jazz drummer.');

  mockApi.onGet(ROUTE).reply(200, { ...PROFILE, radiusKm: 25 });
  void queryClient.invalidateQueries();
  await advanceTime(1);

  expect(await saveProfile()).toMatchObject({ bio: 'Jazz drummer.', radiusKm: 25 });
});

it('reads a price as people type it', async () => {
  await renderEditor();

  await pressButton(/Drums/);
  await fillField('Price per hour (฿)', '฿1,200');
  await pressButton('Done');

  expect((await saveProfile()).subjects).toEqual([
    { subject: 'drums', pricePerHourSatang: 120_000 },
  ]);
});

it('names the range of a price that is too low', async () => {
  await renderEditor();

  await pressButton(/Drums/);
  await fillField('Price per hour (฿)', '49');
  await pressButton('Done');

  expect(await screen.findByText('Enter a price from ฿50 to ฿20,000')).toBeOnTheScreen();
});

it('removes a history entry', async () => {
  await renderEditor();

  await pressButton(/Drum teacher/);
  await pressButton('Remove');

  expect((await saveProfile()).teachingHistory).toEqual([]);
});

it('refuses a history entry that ends before it starts', async () => {
  await renderEditor();

  await pressButton(/Drum teacher/);
  await fillField('To year', '2019');
  await pressButton('Done');

  expect(await screen.findByText('Enter a year from 2020 to 2027')).toBeOnTheScreen();
});

it('requires a payment method that the server offers', async () => {
  await renderEditor(['cash']);
  await screen.findByText('How learners can pay');

  setSwitch('Cash', false);
  await pressButton('Save');

  expect(await screen.findByText('Turn on at least one way to pay')).toBeOnTheScreen();
});

it('opens the profile that learners see', async () => {
  await renderEditor();

  await pressButton('See it as learners do');

  expect(getLastNavigation()).toEqual({
    name: 'TeacherProfile',
    params: { teacherId: 'teacher-1' },
  });
});

it('saves the answers that were unsent when the application was approved', async () => {
  await renderEditor();
  const values = { ...buildFormValues(PROFILE_INPUT), bio: 'Jazz drummer.' };
  act(() => updateApplicationDraft({ values }));

  await pressButton('Review changes');

  expect((await saveProfile()).bio).toBe('Jazz drummer.');
});

describe('the map', () => {
  it('takes no gestures inside the form', async () => {
    await renderEditor();

    const map = await screen.findByTestId('map', { includeHiddenElements: true });

    expect(map).toHaveProp('isStatic', true);
  });

  it('changes the base through its picker', async () => {
    await renderEditor();

    await pickMapPoint({ lat: 13.8, lng: 100.55 });

    expect((await saveProfile()).location).toEqual({ lat: 13.8, lng: 100.55 });
  });

  it('keeps the base when its picker is cancelled', async () => {
    await renderEditor();
    await pressButton('Move the pin');
    fireEvent(await screen.findByTestId('map'), 'centerChange', { lat: 13.8, lng: 100.55 });

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
