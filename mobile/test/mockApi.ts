import MockAdapter from 'axios-mock-adapter';

import { client } from '@/api/generated/client.gen';

/** Handlers match the path alone. A request without a handler gets 404. */
export const mockApi = new MockAdapter(client.instance);

// The generated client puts the query in the URL, where the mock would match it as part of the path.
client.instance.interceptors.request.use((config) => {
  const url = new URL(config.url, 'https://api.example.com');
  return { ...config, url: url.pathname, params: Object.fromEntries(url.searchParams) };
});

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function replyWithError(status, code) {
  return () => [status, { code, message: code }];
}

export function replyNever() {
  return new Promise(() => {});
}

/** Returns the `body`, `query` and `headers` of each request sent to `path`, oldest first. */
export function listRequests(method, path) {
  return mockApi.history[method]
    .filter((request) => request.url === path)
    .map(({ data, params, headers }) => ({
      body: typeof data === 'string' ? JSON.parse(data) : data,
      query: params,
      headers,
    }));
}

export function listIdempotencyKeys(path) {
  return listRequests('post', path).map(({ headers }) => headers['Idempotency-Key']);
}
