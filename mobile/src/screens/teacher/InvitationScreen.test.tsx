import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { buildTeacher } from '@test/fixtures/teachers';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';
import { pressButton, setSwitch } from '@test/userActions';

import { InvitationScreen } from './InvitationScreen';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'card-png' }));

const PAGE_URL = 'https://jangwa.example.com/t/teacher-1';

function renderInvitation({ publicUrl = 'https://jangwa.example.com' } = {}) {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  mockApi.onGet('/config').reply(200, { publicUrl });
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher());
  mockApi.onGet('/me/public-page').reply(200, { isEnabled: false, url: publicUrl && PAGE_URL });
  return renderScreen(InvitationScreen, { user: TEACHER });
}

describeQueryStates({
  route: '/me/public-page',
  render: renderInvitation,
  loadedText: 'Scan to book a lesson',
});

it('shares the HTTPS link', async () => {
  await renderInvitation();
  await screen.findByText(/jangwa.example.com/);

  await pressButton('Share link');

  expect(Share.share.mock.lastCall[0].message).toContain(PAGE_URL);
});

it('saves the card as a picture', async () => {
  await renderInvitation();

  await pressButton('Save picture');

  await screen.findByText('Picture saved to your photos');
  expect(getAdapters().files.saveImage).toHaveBeenCalledWith({
    name: 'jangwa-profile.png',
    base64: 'card-png',
  });
});

it('says that the link works without the app once the page is on', async () => {
  mockApi.onPut('/me/public-page').reply(200, { isEnabled: true, url: PAGE_URL });
  await renderInvitation();
  await screen.findByText('Shows your profile only in the app');

  setSwitch('Public page', true);

  expect(await screen.findByText('Works without the app too')).toBeOnTheScreen();
});

it('shares an app link and offers no page when the server has no public address', async () => {
  await renderInvitation({ publicUrl: null });

  await pressButton('Share link');

  expect(Share.share.mock.lastCall[0].message).toContain('jangwa://teacher/teacher-1');
  expect(screen.queryByText('Public page')).toBeNull();
});
