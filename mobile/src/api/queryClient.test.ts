import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { activateAccountStorage } from '@/store/accountStorage';
import { DAY_MS } from '@/utils/dates';
import { mockApi, replyWithError } from '@test/mockApi';

import { getTeacher } from './generated';
import { createPersistOptions, createQueryClient, PERSISTED_QUERY } from './queryClient';

let queryClient;

async function cacheQuery(name, data, options = PERSISTED_QUERY) {
  await queryClient.prefetchQuery({ ...options, queryKey: [name], queryFn: () => data });
}

function saveCache() {
  return persistQueryClientSave({ queryClient, ...createPersistOptions('user-1') });
}

async function restoreQueryNames(userId = 'user-1') {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(userId) });
  return restoredClient.getQueriesData({}).map(([[name]]) => name);
}

beforeEach(async () => {
  queryClient = createQueryClient();
  await activateAccountStorage('user-1');
});

it('restores only the queries that are marked as persisted', async () => {
  await cacheQuery('wallet', 600);
  await cacheQuery('documents', ['id.jpg'], {});

  await saveCache();

  expect(await restoreQueryNames()).toEqual(['wallet']);
});

it('restores a query whose last refetch failed', async () => {
  await cacheQuery('wallet', 600);
  const queryFn = () => Promise.reject(new Error('refetch failed'));
  await queryClient.prefetchQuery({
    ...PERSISTED_QUERY,
    queryKey: ['wallet'],
    queryFn,
    staleTime: 0,
    retry: false,
  });

  await saveCache();

  expect(await restoreQueryNames()).toEqual(['wallet']);
});

it('restores nothing for another account', async () => {
  await cacheQuery('wallet', 600);

  await saveCache();

  expect(await restoreQueryNames('user-2')).toEqual([]);
});

it('restores nothing after 14 days', async () => {
  await cacheQuery('wallet', 600);
  await saveCache();

  jest.setSystemTime(Date.now() + 14 * DAY_MS + 1);

  expect(await restoreQueryNames()).toEqual([]);
});

it('drops the oldest queries that exceed the size limit', async () => {
  for (const name of ['oldest', 'middle', 'newest']) {
    await cacheQuery(name, 'ก'.repeat(250_000));
    jest.advanceTimersByTime(1);
  }

  await saveCache();

  expect(await restoreQueryNames()).toEqual(['newest', 'middle']);
});

it("drops a teacher's profile before an older booking", async () => {
  for (const name of ['bookings', 'teachers']) {
    await cacheQuery(name, 'ก'.repeat(400_000));
    jest.advanceTimersByTime(1);
  }

  await saveCache();

  expect(await restoreQueryNames()).toEqual(['bookings']);
});

it('forgets a record that the server no longer finds', async () => {
  await cacheQuery('teachers', { name: 'Ploy S.' });
  mockApi.onGet('/teachers/teacher-1').reply(replyWithError(404, 'not_found'));
  const queryFn = () => getTeacher({ path: { teacherId: 'teacher-1' } });

  await queryClient.prefetchQuery({ queryKey: ['teachers'], queryFn, staleTime: 0 });

  expect(queryClient.getQueryData(['teachers'])).toBeUndefined();
});
