import { getAdapters } from '@/adapters/registry';
import { buildLocalFile, buildPhoto } from '@test/fixtures/media';
import { mockApi } from '@test/mockApi';

import { uploadMedia } from './uploads';

beforeEach(() => {
  mockApi.onPost('/media').reply(200, buildPhoto());
});

it("sends the adapter's form instead of a serialized body", async () => {
  const formData = new FormData();
  getAdapters().mediaPicker.buildFormData.mockResolvedValue(formData);

  await uploadMedia(buildLocalFile(), 'chat');

  expect(mockApi.history.post[0].data).toBe(formData);
});

it('allows an upload 15 minutes', async () => {
  await uploadMedia(buildLocalFile(), 'chat');

  expect(mockApi.history.post[0].timeout).toBe(900_000);
});
