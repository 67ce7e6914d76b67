import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockApi, replyNever, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { HelpScreen } from './HelpScreen';

const CONFIG = { supportEmail: 'help@example.com', termsUrl: 'https://example.com/terms' };

it('shows the cancellation rules while the contact details load', async () => {
  mockApi.onGet('/config').reply(replyNever);

  await renderScreen(HelpScreen);

  expect(screen.getByText('You cancel late')).toBeOnTheScreen();
});

it('opens a topic while signed out and offline', async () => {
  mockApi.onGet('/config').networkError();
  await renderScreen(HelpScreen, { user: null });

  await pressButton('Prices and booking');

  expect(await screen.findByText(/each extra learner adds 50%/)).toBeOnTheScreen();
});

it.each([
  ['Contact us', 'mailto:help@example.com'],
  ['Terms of use', 'https://example.com/terms'],
])('opens %j at %s', async (name, expectedUrl) => {
  mockApi.onGet('/config').reply(200, CONFIG);
  Linking.openURL.mockResolvedValueOnce();
  await renderScreen(HelpScreen);

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('gives the address when the phone has no e-mail app', async () => {
  mockApi.onGet('/config').reply(200, CONFIG);
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await renderScreen(HelpScreen);

  await pressButton('Contact us');

  expect(await screen.findByText(/Write to help@example.com/)).toBeOnTheScreen();
});

it('omits the contact section when the operator has configured none', async () => {
  mockApi.onGet('/config').reply(200, { supportEmail: null, termsUrl: null });

  await renderScreen(HelpScreen);

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  expect(screen.queryByText('Still need help?')).not.toBeOnTheScreen();
});

it('loads the contact details on Retry after a server error', async () => {
  mockApi.onGet('/config').reply(replyWithError(500, 'internal_error'));
  await renderScreen(HelpScreen);
  await screen.findByText('We could not load this');
  mockApi.onGet('/config').reply(200, CONFIG);

  await pressButton('Retry');

  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});
