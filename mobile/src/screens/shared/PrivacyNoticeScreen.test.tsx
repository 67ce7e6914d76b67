import { screen } from '@testing-library/react-native';

import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';

it('is readable while signed out and offline', async () => {
  mockApi.onGet('/config').networkError();

  await renderScreen(PrivacyNoticeScreen, { user: null });

  expect(screen.getByRole('heading', { name: 'How long we keep it' })).toBeOnTheScreen();
});

it("gives the operator's contact address", async () => {
  mockApi.onGet('/config').reply(200, { supportEmail: 'help@example.com', termsUrl: null });

  await renderScreen(PrivacyNoticeScreen);

  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});
