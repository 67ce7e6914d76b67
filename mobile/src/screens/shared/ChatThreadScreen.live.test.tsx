import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { UserText } from '@/components/ui/UserText';
import { closeCallScreen, useCurrentCallStore } from '@/store/calls/currentCall';
import { listSentFrames } from '@test/FakeWebSocket';
import {
  buildAcknowledgement,
  buildMessage,
  CONVERSATION_ID,
  TRANSLATED_GREETING,
} from '@test/fixtures/chat';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { advanceTime } from '@test/renderScreen';
import {
  CONVERSATION_PATH,
  listShownTexts,
  MESSAGES_PATH,
  mockThread,
  receiveEvent,
  renderThread,
  sendMessage,
  typeMessage,
} from '@test/renderThread';

jest.mock('@/components/ui/UserText', () => ({
  UserText: jest.fn(jest.requireActual('@/components/ui/UserText').UserText),
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  focusManager.setFocused(true);
});

function receiveMessage(sequence) {
  return receiveEvent({ type: 'message.new', message: buildMessage(sequence) });
}

describe('events', () => {
  it('shows a repeated message once', async () => {
    mockThread([buildMessage(1)]);
    await renderThread();

    await receiveMessage(2);
    await receiveMessage(2);

    expect(listShownTexts()).toEqual(['Text 1', 'Text 2']);
  });

  it('needs no request for the next message in sequence', async () => {
    mockThread([buildMessage(1)]);
    await renderThread();

    await receiveMessage(2);

    expect(listRequests('get', MESSAGES_PATH)).toHaveLength(1);
  });

  it('catches up after a gap', async () => {
    mockThread([buildMessage(1)]);
    await renderThread();
    mockThread([buildMessage(1), buildMessage(2), buildMessage(3)]);

    await receiveMessage(3);

    expect(listShownTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']);
  });

  it('keeps a message that arrives before an older response', async () => {
    let sendResponse;
    mockThread([]);
    mockApi.onGet(MESSAGES_PATH).reply(() => new Promise((resolve) => (sendResponse = resolve)));
    await renderThread();

    await receiveMessage(2);
    sendResponse([200, buildPage([buildMessage(1)])]);
    await advanceTime(1);

    expect(listShownTexts()).toEqual(['Text 1', 'Text 2']);
  });

  it('replaces a text with its translation when that arrives', async () => {
    mockThread([buildMessage(1, { translation: { state: 'pending', text: null } })]);
    await renderThread();

    await receiveEvent({
      type: 'message.translated',
      conversationId: CONVERSATION_ID,
      messageId: 'message-1',
      translation: TRANSLATED_GREETING.translation,
    });

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('changes Sent to Read when the other user reads', async () => {
    mockThread([buildMessage(1, { senderId: LEARNER.id })]);
    await renderThread();
    expect(screen.getByLabelText('Sent')).toBeOnTheScreen();

    await receiveEvent({
      type: 'conversation.read',
      conversationId: CONVERSATION_ID,
      userId: TEACHER.id,
      lastReadSequence: 1,
    });

    expect(screen.getByLabelText('Read')).toBeOnTheScreen();
  });
});

describe('read receipts', () => {
  function listReadSequences() {
    return listRequests('post', `${CONVERSATION_PATH}/read`).map(({ body }) => body.sequence);
  }

  function scrollToOffset(y) {
    const size = { width: 390, height: 600 };
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
    });
  }

  it('marks each newly shown message as read', async () => {
    mockThread([buildMessage(1)]);
    await renderThread();

    await receiveMessage(2);

    expect(listReadSequences()).toEqual([1, 2]);
  });

  it('waits until the app is in the foreground', async () => {
    focusManager.setFocused(false);
    mockThread([buildMessage(1)]);
    await renderThread();
    expect(listReadSequences()).toEqual([]);

    act(() => focusManager.setFocused(true));
    await advanceTime(1);

    expect(listReadSequences()).toEqual([1]);
  });

  it('waits until the call screen has closed', async () => {
    useCurrentCallStore.setState({ isScreenOpen: true });
    mockThread([buildMessage(1)]);
    await renderThread();
    expect(listReadSequences()).toEqual([]);

    act(closeCallScreen);
    await advanceTime(1);

    expect(listReadSequences()).toEqual([1]);
  });

  it('counts a message below the scroll position as unread until it is reached', async () => {
    mockThread([buildMessage(1)], { lastReadSequence: 1 });
    await renderThread();
    scrollToOffset(100);
    await receiveMessage(2);
    expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
    expect(listReadSequences()).toEqual([]);

    scrollToOffset(0);
    await advanceTime(1);

    expect(listReadSequences()).toEqual([2]);
  });

  it('marks nothing while another screen covers the thread', async () => {
    useIsFocused.mockReturnValue(false);
    mockThread([buildMessage(1)]);
    await renderThread();

    await receiveMessage(2);

    expect(listReadSequences()).toEqual([]);
  });
});

describe('rendering', () => {
  function listRenderedTexts() {
    return [...new Set(UserText.mock.calls.map(([props]) => props.text))];
  }

  beforeEach(async () => {
    mockThread([buildMessage(1), buildMessage(2, { senderId: LEARNER.id }), buildMessage(3)]);
    await renderThread();
    UserText.mockClear();
  });

  it('renders no row while the user types', () => {
    typeMessage('Can we start at ten?');

    expect(listRenderedTexts()).toEqual([]);
  });

  it('renders only the row of a received message', async () => {
    await receiveMessage(4);

    expect(listRenderedTexts()).toEqual(['Text 4']);
  });

  it('renders only the row of a sent message', async () => {
    await sendMessage('Yes');
    await receiveEvent(buildAcknowledgement(listSentFrames('message.send')[0], 4));

    expect(listRenderedTexts()).toEqual(['Yes']);
  });
});
