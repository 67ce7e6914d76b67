// The fixture is every key that release 1.0.0 stores, as that release's own code wrote it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { getAdapters } from '@/adapters/registry';
import { nativeSecureStorage } from '@/adapters/secureStorage';
import { useApplicationDraftStore } from '@/store/applicationDraft';
import { useAppModeStore } from '@/store/appMode';
import { useLanguage } from '@/store/language';
import { useMessageDraft } from '@/store/messageDrafts';
import { useOutboxStore } from '@/store/outbox';
import { useSearchAreaStore } from '@/store/searchArea';
import { useSearchFilters } from '@/store/searchFilters';
import { restoreSession } from '@/store/session';
import { buildProfileInput } from '@/utils/teacherForm';
import { emitSocketEvent, listSentFrames, openSocket } from '@test/FakeWebSocket';
import { buildAcknowledgement } from '@test/fixtures/chat';
import { buildPhoto } from '@test/fixtures/media';
import releasedStorage from '@test/fixtures/storage-1.0.0.json';
import { listRequests, mockApi } from '@test/mockApi';
import { listOpenRoutes, openScreen, renderApp } from '@test/renderApp';
import { advanceTime } from '@test/renderScreen';

/** Acknowledges each message that the app sends, until it sends no more. */
async function flushOutbox() {
  mockApi.onPost('/media').reply(200, buildPhoto());
  await renderApp();
  await openSocket();
  for (let index = 0; index < listSentFrames('message.send').length; index += 1) {
    await emitSocketEvent(buildAcknowledgement(listSentFrames('message.send')[index]));
    await advanceTime(0);
  }
}

beforeEach(async () => {
  getAdapters().secureStorage = nativeSecureStorage;
  await AsyncStorage.multiSet(Object.entries(releasedStorage.asyncStorage));
  for (const [key, value] of Object.entries(releasedStorage.keychain)) {
    await SecureStore.setItemAsync(key, value);
  }
});

describe('the first start', () => {
  it('uses the stored session', async () => {
    await renderApp();

    expect(listRequests('get', '/me')[0].headers.Authorization).toBe('Bearer test-token');
  });

  it('uses the stored language', async () => {
    await renderApp();

    expect(useLanguage.getState()).toBe('de');
  });

  it('revokes the token of an offline sign-out', async () => {
    await renderApp();

    const [request] = listRequests('post', '/auth/sign-out');
    expect(request.headers.Authorization).toBe('Bearer earlier-token');
  });

  it('reopens the application that sign-up opened', async () => {
    await renderApp();

    expect(listOpenRoutes().at(-1).name).toBe('TeacherApplication');
  });

  it('does not repeat the notification prompt', async () => {
    const { notifications } = getAdapters();
    notifications.getPermission.mockResolvedValue({ granted: false, canAskAgain: true });
    await renderApp();

    await emitSocketEvent({ type: 'booking.status' });
    await advanceTime(0);

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('loads a booking anew, because its cached copy lacks fields', async () => {
    await renderApp();

    await openScreen('BookingDetail', { bookingId: 'booking-1' });

    expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
    expect(listRequests('get', '/bookings/booking-1')).toHaveLength(1);
  });
});

describe('the outbox', () => {
  it('sends every queued message, in order within its conversation', async () => {
    await flushOutbox();

    expect(listSentFrames('message.send')).toMatchObject([
      { conversationId: 'conversation-1', text: 'สวัสดีค่ะ 🎹', fileKey: null },
      { conversationId: 'conversation-2', text: '', fileKey: 'video-1' },
      { conversationId: 'conversation-1', text: '', fileKey: 'photo-1' },
      { conversationId: 'conversation-1', text: 'Is this the right page?', fileKey: null },
    ]);
  });

  it('uploads only the file that had no key', async () => {
    await flushOutbox();

    const { buildFormData } = getAdapters().mediaPicker;
    expect(buildFormData.mock.calls).toMatchObject([[{ uri: 'photo.jpg', kind: 'photo' }]]);
  });

  it('keeps a refused message for the user to retry', async () => {
    await flushOutbox();

    expect(useOutboxStore.getState().messages).toMatchObject([
      { text: 'Are you free on Monday?', failureCode: 'user_blocked' },
    ]);
  });
});

describe('the other stores', () => {
  beforeEach(restoreSession);

  it("keep the composer's draft", () => {
    const { result } = renderHook(() => useMessageDraft('conversation-1'));

    expect(result.current).toBe('See you on');
  });

  it("keep the application's step and documents", () => {
    expect(useApplicationDraftStore.getState()).toMatchObject({
      step: 'documents',
      documents: [{ kind: 'id', fileKey: 'id-1', fileName: 'Passport.jpg' }],
    });
  });

  it("add the age groups and the notice to the application's answers", () => {
    const profile = buildProfileInput(useApplicationDraftStore.getState().values);

    expect(profile).toMatchObject({ bio: 'Session drummer.', ageGroups: [], minNoticeHours: 1 });
  });

  it('convert the single language of the filters to a list', () => {
    expect(useSearchFilters.getState()).toEqual({
      radiusKm: 25,
      maxPriceSatang: 80_000,
      minRating: 4,
      language: ['ja'],
    });
  });

  it('keep the search area', () => {
    expect(useSearchAreaStore.getState()).toEqual({
      devicePosition: { lat: 13.7563, lng: 100.535 },
      pickedPoint: { lat: 13.72, lng: 100.53 },
    });
  });

  it('keep the mode', () => {
    expect(useAppModeStore.getState()).toEqual({ prefersLearning: true });
  });
});
