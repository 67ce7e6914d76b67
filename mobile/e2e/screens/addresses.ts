import { openScreen } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

function openAddresses(page) {
  return openScreen(page, 'SavedAddresses');
}

export const screenCases: ScreenCase[] = [
  { name: 'list', account: 'learner', hasQueryStates: true, open: openAddresses },
  { name: 'list-empty', account: 'newLearner', open: openAddresses },
  {
    name: 'editor',
    account: 'learner',
    async open(page) {
      await openAddresses(page);
      await page.getByRole('button', { name: /^Home/ }).click();
    },
  },
];
