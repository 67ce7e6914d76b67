import { screen } from '@testing-library/react-native';

import { mockApi, replyNever, replyWithError } from './mockApi';
import { disconnectNetwork } from './renderScreen';
import { pressButton } from './userActions';

/**
 * Tests a screen without data. With `route`, only its first request gets no data, and `render` must
 * mock a response that shows `loadedText`. Without `route`, no request gets data.
 */
export function describeQueryStates({ route, render, loadedText }) {
  function renderWithReply(reply) {
    if (route) mockApi.onGet(route).replyOnce(reply);
    else mockApi.onGet().reply(reply);
    return render();
  }

  describe('without data', () => {
    it('shows a skeleton while loading', async () => {
      await renderWithReply(replyNever);

      expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    it('explains that it needs a connection', async () => {
      await renderWithReply(replyNever);

      disconnectNetwork();

      expect(screen.getByText('No connection')).toBeOnTheScreen();
    });

    if (route) {
      it('loads on Retry after an error', async () => {
        await renderWithReply(replyWithError(429, 'rate_limited'));

        await pressButton('Retry');

        expect(await screen.findByText(loadedText)).toBeOnTheScreen();
      });
    } else {
      it('offers Retry after a server error', async () => {
        await renderWithReply(replyWithError(500, 'internal_error'));

        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
      });
    }
  });
}
