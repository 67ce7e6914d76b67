import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { updateApplicationDraft } from '@/store/applicationDraft';
import { useSessionStore } from '@/store/session';
import { buildFormValues } from '@/utils/teacherForm';
import { buildApplication, PROFILE_INPUT } from '@test/fixtures/applications';
import { buildLocalFile, buildPhoto } from '@test/fixtures/media';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pickMapPoint, pressButton, pressControl } from '@test/userActions';

import { TeacherApplicationScreen } from './TeacherApplicationScreen';

const ROUTE = '/me/teacher-application';
const ID_DOCUMENT = { kind: 'id', fileKey: 'id-1', fileName: 'Passport.jpg' };
const REJECTED_APPLICATION = buildApplication({
  status: 'rejected',
  rejectReason: 'The ID is blurred.',
});

function renderApplication(application = null) {
  mockApi.onGet('/config').reply(200, { paymentMethods: ['qr', 'cash'] });
  mockApi.onGet(ROUTE).reply(200, { application });
  mockApi.onPut(ROUTE).reply(200, buildApplication());
  return renderScreen(TeacherApplicationScreen);
}

async function reopenApplication() {
  await screen.unmountAsync();
  await renderApplication();
}

async function resumeDraft(step, documents) {
  await renderScreen(() => null);
  updateApplicationDraft({ step, documents, values: buildFormValues(PROFILE_INPUT) });
  await reopenApplication();
}

async function uploadId() {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue([buildLocalFile()]);
  mockApi.onPost('/media').reply(200, buildPhoto({ fileKey: 'id-1', fileName: 'Passport.jpg' }));
  await pressButton('Choose file: ID card or passport');
  await pressButton('Browse files');
}

describeQueryStates({ route: ROUTE, render: renderApplication, loadedText: 'Step 1 of 4' });

it('submits the answers of every step', async () => {
  await renderApplication();

  await fillField('About you', 'Session drummer.');
  await fillField('Years of teaching', '7');
  await pressButton('Continue');
  await pressButton('Add a subject');
  await pressControl('radio', 'Drums');
  await fillField('Price per hour (฿)', '450');
  await pressButton('Done');
  await pickMapPoint({ lat: 13.755, lng: 100.535 });
  await pressButton('Continue');
  await uploadId();
  await pressButton('Continue');
  await pressButton('Send application');

  expect(listRequests('put', ROUTE)[0].body).toEqual({
    ...PROFILE_INPUT,
    languages: ['en'],
    teachingHistory: [],
    documents: [{ kind: 'id', fileKey: 'id-1' }],
  });
});

describe('Continue', () => {
  it('requires a bio and the years of teaching', async () => {
    await renderApplication();

    await pressButton('Continue');

    expect(screen.getByText('Write a few words about your teaching')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 0 to 80')).toBeOnTheScreen();
  });

  it('requires a subject and an area', async () => {
    await renderApplication();
    await fillField('About you', 'Session drummer.');
    await fillField('Years of teaching', '7');
    await pressButton('Continue');

    await pressButton('Continue');

    expect(screen.getByText('Add at least one subject')).toBeOnTheScreen();
    expect(screen.getByText('Set your area on the map, or use your location')).toBeOnTheScreen();
  });

  it('requires an ID', async () => {
    await resumeDraft('documents', []);

    await pressButton('Continue');

    expect(screen.getByText('Add your ID card or passport to continue.')).toBeOnTheScreen();
  });

  it('waits for an unfinished upload', async () => {
    mockApi.onPost('/media').replyOnce(replyNever);
    await resumeDraft('documents', [ID_DOCUMENT]);
    await uploadId();

    await pressButton('Continue');

    expect(screen.getByText('Wait for your files to finish uploading.')).toBeOnTheScreen();
  });
});

describe('the documents', () => {
  it('come with the advice to cover religion and blood type', async () => {
    await resumeDraft('documents', []);

    expect(screen.getByText(/cover your religion and blood type/)).toBeOnTheScreen();
  });

  it('can be photos or PDFs', async () => {
    await resumeDraft('documents', []);

    await uploadId();

    expect(getAdapters().mediaPicker.pickFiles).toHaveBeenCalledWith(
      expect.objectContaining({ kinds: ['photo', 'pdf'] }),
    );
  });

  it('are uploaded with the purpose that only the owner and staff can open', async () => {
    await resumeDraft('documents', []);

    await uploadId();

    expect(listRequests('post', '/media')).toMatchObject([{ query: { purpose: 'document' } }]);
  });
});

describe('the draft', () => {
  it('survives leaving the screen', async () => {
    await renderApplication();
    await fillField('About you', 'Session drummer.');

    await reopenApplication();

    expect(await screen.findByDisplayValue('Session drummer.')).toBeOnTheScreen();
  });

  it('stores a document without its URL', async () => {
    await resumeDraft('documents', []);

    await uploadId();

    const storedDraft = JSON.parse(
      await AsyncStorage.getItem('account:learner-1:applicationDraft'),
    );
    expect(storedDraft.state.documents).toEqual([ID_DOCUMENT]);
  });
});

it('lets the applicant correct the name that staff compare with the ID', async () => {
  await resumeDraft('review', [ID_DOCUMENT]);

  await pressButton(/We check it against your ID/);

  expect(getLastNavigation().name).toBe('EditProfile');
});

describe('Send application', () => {
  it('leads to the pending state', async () => {
    await resumeDraft('review', [ID_DOCUMENT]);

    await pressButton('Send application');

    expect(await screen.findByText('We are reviewing your application')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await resumeDraft('review', [ID_DOCUMENT]);
    const submitButton = await screen.findByRole('button', { name: 'Send application' });

    disconnectNetwork();

    expect(submitButton).toBeDisabled();
  });

  it('keeps the answers after a server error', async () => {
    mockApi.onPut(ROUTE).replyOnce(500);
    await resumeDraft('review', [ID_DOCUMENT]);

    await pressButton('Send application');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(screen.getByText('Session drummer.')).toBeOnTheScreen();
  });

  it('asks again for documents that have expired', async () => {
    mockApi.onPut(ROUTE).replyOnce(replyWithError(404, 'file_unavailable'));
    await resumeDraft('review', [ID_DOCUMENT]);

    await pressButton('Send application');

    expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
    expect(screen.queryByText('Passport.jpg')).not.toBeOnTheScreen();
  });
});

describe('after a decision', () => {
  it('shows the reason for a rejection', async () => {
    await renderApplication(REJECTED_APPLICATION);

    expect(await screen.findByText('The ID is blurred.')).toBeOnTheScreen();
  });

  it('keeps that reason in view while the answers are corrected', async () => {
    await renderApplication(REJECTED_APPLICATION);

    await pressButton('Update and send again');

    expect(screen.getByText('From our team: The ID is blurred.')).toBeOnTheScreen();
  });

  it('resubmits with the earlier answers and documents', async () => {
    await renderApplication(REJECTED_APPLICATION);

    await pressButton('Update and send again');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Send application');

    expect(listRequests('put', ROUTE)[0].body).toEqual({
      ...PROFILE_INPUT,
      documents: [
        { kind: 'id', fileKey: 'id-1' },
        { kind: 'certificate', fileKey: 'pdf-1' },
      ],
    });
  });

  it('opens the dashboard as a teacher after an approval', async () => {
    mockApi.onGet('/me').reply(200, { ...LEARNER, role: 'teacher' });
    await renderApplication(buildApplication({ status: 'approved' }));

    await pressButton('Start teaching');

    expect(useSessionStore.getState().session.user.role).toBe('teacher');
    expect(getLastNavigation()).toEqual({ name: 'Tabs', params: { screen: 'Dashboard' } });
  });
});
