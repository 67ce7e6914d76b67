import { screen } from '@testing-library/react-native';

import { mockApi, replyNever, replyWithError } from './mockApi';
import { disconnectNetwork } from './renderScreen';
import { pressButton } from './userActions';

/** Tests a screen without data. `render` must mock a response of `route` that shows `loadedText`. */
export function describeQueryStates({ route, render, loadedText }) {
  describe('without data', () => {
    it('shows a skeleton while loading', async () => {
      mockApi.onGet(route).replyOnce(replyNever);
      await render();

      expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    it('explains that it needs a connection', async () => {
      mockApi.onGet(route).replyOnce(replyNever);
      await render();

      disconnectNetwork();

      expect(screen.getByText('No connection')).toBeOnTheScreen();
    });

    it('loads on Retry after an error', async () => {
      mockApi.onGet(route).replyOnce(replyWithError(429, 'rate_limited'));
      await render();

      await pressButton('Retry');

      expect(await screen.findByText(loadedText)).toBeOnTheScreen();
    });
  });
}
