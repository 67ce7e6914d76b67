import { SearchScreen } from '@/screens/learner/SearchScreen';

import { buildTeacher } from './fixtures/teachers';
import { buildPage, listRequests, mockApi } from './mockApi';
import { advanceTime, renderScreen } from './renderScreen';

const DEBOUNCE_DELAY_MS = 250;

/** The first step ends the debounce. React then renders, and the second completes the request. */
export async function waitForSearch() {
  await advanceTime(DEBOUNCE_DELAY_MS);
  await advanceTime(DEBOUNCE_DELAY_MS);
}

export async function renderSearch(teachers = [buildTeacher()]) {
  mockApi.onGet('/teachers').reply(200, buildPage(teachers));
  await renderScreen(SearchScreen);
  await waitForSearch();
}

export function getLastSearchQuery() {
  return listRequests('get', '/teachers').at(-1).query;
}
