import { openScreen } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

export const screenCases: ScreenCase[] = [
  {
    name: 'blocked-users',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    async open(page, { server, user }) {
      const blockedUser = await server.createUser({ name: 'Somchai P.' });
      await server.callApi('PUT', `/blocks/${blockedUser.id}`, { user });
      await openScreen(page, 'BlockedUsers');
    },
  },
  {
    name: 'blocked-users-empty',
    account: 'newLearner',
    open: (page) => openScreen(page, 'BlockedUsers'),
  },
];
