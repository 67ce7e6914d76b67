import { getAdapters } from '@/adapters/registry';
import { i18n } from '@/locales/i18n';
import { buildLocalFile, buildPhoto } from '@test/fixtures/media';
import { mockApi } from '@test/mockApi';

import { translateUploadRefusal, uploadMedia } from './uploads';

beforeEach(() => {
  mockApi.onPost('/media').reply(200, buildPhoto());
});

it("sends the adapter's form instead of a serialized body", async () => {
  const formData = new FormData();
  getAdapters().mediaPicker.buildFormData.mockResolvedValue(formData);

  await uploadMedia(buildLocalFile(), 'chat');

  expect(mockApi.history.post[0].data).toBe(formData);
});

it('allows an upload 20 minutes', async () => {
  await uploadMedia(buildLocalFile(), 'chat');

  expect(mockApi.history.post[0].timeout).toBe(1_200_000);
});

it.each([200, 500])('keeps the screen awake until the response %i', async (status) => {
  const releaseWakeLock = jest.fn();
  getAdapters().wakeLock.acquire.mockReturnValue(releaseWakeLock);
  let releaseCountDuringUpload;
  mockApi.onPost('/media').reply(() => {
    releaseCountDuringUpload = releaseWakeLock.mock.calls.length;
    return [status, {}];
  });

  await Promise.allSettled([uploadMedia(buildLocalFile(), 'chat')]);

  expect(releaseCountDuringUpload).toBe(0);
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

it.each([
  ['unsupported_file_type', 'avatar', 'one of these: JPEG, PNG, WebP.'],
  ['unsupported_file_type', 'document', 'one of these: JPEG, PNG, WebP, PDF.'],
  ['unsupported_file_type', 'chat', 'one of these: JPEG, PNG, WebP, MP4, MOV, WebM.'],
  ['file_too_large', 'chat', 'This file is larger than 10 MB.'],
])('explains %s for the purpose %s with "%s"', (code, purpose, expectedText) => {
  expect(translateUploadRefusal(code, buildLocalFile(), purpose, i18n.t)).toContain(expectedText);
});
