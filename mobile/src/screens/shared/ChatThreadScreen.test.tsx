import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { startCall } from '@/store/calls/currentCall';
import { buildConversationLesson, buildMessage, TRANSLATED_GREETING } from '@test/fixtures/chat';
import { buildPhoto } from '@test/fixtures/media';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { buildPage, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation } from '@test/renderScreen';
import {
  CONVERSATION_PATH,
  listShownTexts,
  MESSAGES_PATH,
  mockThread,
  renderThread,
} from '@test/renderThread';
import { pressButton } from '@test/userActions';

jest.mock('@/store/calls/currentCall', () => ({
  ...jest.requireActual('@/store/calls/currentCall'),
  startCall: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => {
  Linking.openURL.mockResolvedValue(true);
});

describe('states', () => {
  it('shows a skeleton while the conversation loads', async () => {
    mockApi.onGet(CONVERSATION_PATH).reply(replyNever);
    await renderThread();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('invites the first message', async () => {
    mockThread([]);
    await renderThread();

    expect(screen.getByText('Say hello to Ploy')).toBeOnTheScreen();
  });

  it('loads the conversation and its messages with one Retry', async () => {
    mockApi.onGet(CONVERSATION_PATH).reply(replyWithError(500, 'internal_error'));
    await renderThread();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockThread([buildMessage(1)]);

    await userEvent.press(retryButton);

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });

  it('stays readable offline', async () => {
    mockThread([buildMessage(1)]);
    await renderThread();

    disconnectNetwork();

    expect(screen.getByText('Text 1')).toBeOnTheScreen();
  });

  it('disables calls while offline', async () => {
    mockThread([buildMessage(1)]);
    await renderThread();

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'Voice call' })).toBeDisabled();
  });
});

describe('header', () => {
  it('starts a video call', async () => {
    mockThread([]);
    await renderThread();

    await pressButton('Video call');

    expect(startCall).toHaveBeenCalledWith(expect.objectContaining({ id: TEACHER.id }), 'video');
  });

  it('explains why calls are not allowed yet', async () => {
    mockThread([], { canCall: false });
    await renderThread();

    await pressButton('Voice call');

    expect(
      screen.getByText('You can call each other once a booking is accepted.'),
    ).toBeOnTheScreen();
    expect(startCall).not.toHaveBeenCalled();
  });

  it("opens the teacher's profile from their name", async () => {
    mockThread([]);
    await renderThread();

    await userEvent.press(screen.getByText('Writes in Thai'));
    await pressButton('View profile');

    expect(getLastNavigation()).toEqual({
      name: 'TeacherProfile',
      params: { teacherId: TEACHER.id },
    });
  });

  it('says that the pinned lesson is not paid yet', async () => {
    const nextLesson = buildConversationLesson({ status: 'accepted', isAwaitingPayment: true });
    mockThread([], { nextLesson });

    await renderThread();

    expect(screen.getByText('Not paid yet')).toBeOnTheScreen();
  });

  it('opens the pinned lesson', async () => {
    mockThread([], { nextLesson: buildConversationLesson() });
    await renderThread();

    await userEvent.press(screen.getByText('Mon 1 Mar, 10:00'));

    expect(getLastNavigation()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-1' },
    });
  });
});

describe('messages', () => {
  it('marks a translation with a badge', async () => {
    mockThread([buildMessage(1, TRANSLATED_GREETING)]);
    await renderThread();

    expect(screen.getByText('Translated')).toBeOnTheScreen();
  });

  it('shows no badge on a text that needs no translation', async () => {
    mockThread([buildMessage(1, { text: '👍', translation: { state: 'not_needed', text: null } })]);
    await renderThread();

    expect(screen.getByText('👍')).toBeOnTheScreen();
    expect(screen.queryByText(/^Translat/)).not.toBeOnTheScreen();
  });

  it('switches from the translation to the original', async () => {
    mockThread([buildMessage(1, TRANSLATED_GREETING)]);
    await renderThread();
    expect(screen.getByText('Good morning')).toBeOnTheScreen();

    await pressButton('Show original');

    expect(screen.getByText('สวัสดีค่ะ')).toBeOnTheScreen();
    expect(screen.queryByText('Translated')).not.toBeOnTheScreen();
  });

  it('shows the original with a badge when the translation failed', async () => {
    mockThread([buildMessage(1, { translation: { state: 'unavailable', text: null } })]);
    await renderThread();

    expect(screen.getByText('Text 1')).toBeOnTheScreen();
    expect(screen.getByText('Translation unavailable')).toBeOnTheScreen();
  });

  it('shows the author what they wrote, with no badge', async () => {
    mockThread([buildMessage(1, { ...TRANSLATED_GREETING, senderId: LEARNER.id })]);
    await renderThread();

    expect(screen.getByText('สวัสดีค่ะ')).toBeOnTheScreen();
    expect(screen.queryByText('Translated')).not.toBeOnTheScreen();
  });

  it('opens a pressed link', async () => {
    mockThread([buildMessage(1, { text: 'Listen to www.example.com/song.' })]);
    await renderThread();

    await userEvent.press(screen.getByText('www.example.com/song'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com/song');
  });

  it('shows Arabic right to left in the English interface', async () => {
    mockThread([buildMessage(1, { text: 'مرحبا!' })]);
    await renderThread();

    expect(screen.getByText('مرحبا!')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('separates days at midnight in Bangkok', async () => {
    mockThread([
      buildMessage(1, { createdAt: '2027-02-25T16:59:00Z' }),
      buildMessage(2, { createdAt: '2027-02-25T17:00:00Z' }),
      buildMessage(3),
    ]);
    await renderThread();

    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  it('loads earlier messages at the top of the list', async () => {
    mockThread([]);
    mockApi.onGet(MESSAGES_PATH).reply(200, buildPage([buildMessage(2)], 'cursor-1'));
    await renderThread();
    mockApi.onGet(MESSAGES_PATH).reply(200, buildPage([buildMessage(1)]));

    fireEvent(screen.getByTestId('message-list'), 'endReached');
    await screen.findByText('Text 1');

    expect(listShownTexts()).toEqual(['Text 1', 'Text 2']);
  });

  it('opens a photo in the viewer', async () => {
    mockThread([buildMessage(1, { text: '', attachment: buildPhoto() })]);
    await renderThread();

    await pressButton('Photo');

    expect(getLastNavigation().params.items).toEqual([{ media: buildPhoto() }]);
  });

  it.each([
    ['Missed voice call', TEACHER, { outcome: 'no_answer', isMissed: true, durationSeconds: null }],
    ['No answer', LEARNER, { outcome: 'no_answer', isMissed: true, durationSeconds: null }],
    ['2:14', TEACHER, { outcome: 'completed', isMissed: false, durationSeconds: 134 }],
  ])('describes a call as "%s"', async (expectedText, caller, call) => {
    mockThread([buildMessage(1, { senderId: caller.id, call: { kind: 'voice', ...call } })]);
    await renderThread();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('message options', () => {
  it('offers each link, which a screen reader cannot press inside the bubble', async () => {
    mockThread([buildMessage(1, { text: 'Listen to https://example.com/song' })]);
    await renderThread();

    await pressButton(/^Listen to/);
    await pressButton(/^Open link/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/song');
  });

  it('copies the original after a long press', async () => {
    mockThread([buildMessage(1, TRANSLATED_GREETING)]);
    await renderThread();

    await userEvent.longPress(screen.getByText('Good morning'));
    await pressButton('Copy original');

    expect(setStringAsync).toHaveBeenCalledWith('สวัสดีค่ะ');
  });

  it("offers to report a photo through the screen reader's action", async () => {
    mockThread([buildMessage(1, { text: '', attachment: buildPhoto() })]);
    await renderThread();

    fireEvent(screen.getByRole('button', { name: 'Photo' }), 'accessibilityAction');

    expect(await screen.findByRole('button', { name: 'Report message' })).toBeOnTheScreen();
  });

  it("does not offer to report the user's own message", async () => {
    mockThread([buildMessage(1, { senderId: LEARNER.id })]);
    await renderThread();

    await userEvent.longPress(screen.getByText('Text 1'));

    expect(screen.getByText('Copy text')).toBeOnTheScreen();
    expect(screen.queryByText('Report message')).not.toBeOnTheScreen();
  });
});
