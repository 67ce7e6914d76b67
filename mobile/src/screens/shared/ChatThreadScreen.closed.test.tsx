import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { emitDataChange, listSentFrames } from '@test/FakeWebSocket';
import { buildMessage, buildRefusal } from '@test/fixtures/chat';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import {
  mockThread,
  receiveEvent,
  renderThread,
  sendMessage,
  typeMessage,
} from '@test/renderThread';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** Sends one message and types another in a thread that a block has closed since it loaded. */
async function writeAfterBlock({ isBlockedByMe }) {
  mockThread([]);
  await renderThread();
  mockThread([], { canSend: false, isBlockedByMe });
  await sendMessage('See you at ten');
  typeMessage('Bring the book');
  await receiveEvent(buildRefusal(listSentFrames('message.send')[0], 'user_blocked'));
  await emitDataChange('account');
  await screen.findByText('Draft: Bring the book');
}

describe('after the other user blocks an open thread', () => {
  beforeEach(() => writeAfterBlock({ isBlockedByMe: false }));

  it('gives the reason once', () => {
    expect(screen.getByText('You can no longer write to or call Ploy.')).toBeOnTheScreen();
    expect(screen.queryByText(/one of you has blocked the other/)).not.toBeOnTheScreen();
  });

  it('marks the refused message without offering Retry', () => {
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('copies the refused message', async () => {
    await pressButton('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('See you at ten');
  });

  it('copies the draft', async () => {
    await pressButton('Copy draft');

    expect(setStringAsync).toHaveBeenCalledWith('Bring the book');
  });

  it('deletes the draft', async () => {
    await pressButton('Delete draft');

    expect(screen.queryByText(/Bring the book/)).not.toBeOnTheScreen();
  });
});

describe('after Unblock', () => {
  beforeEach(async () => {
    await writeAfterBlock({ isBlockedByMe: true });
    mockApi.onDelete(`/blocks/${TEACHER.id}`).reply(204);
    mockThread([]);
    await pressButton('Unblock');
  });

  it('returns the draft to the composer', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bring the book');
  });

  it('offers to retry the refused message', () => {
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('invites no first message to a blocked user', async () => {
  mockThread([], { canSend: false, isBlockedByMe: true });

  await renderThread();

  expect(screen.getByText(/^You have blocked Ploy/)).toBeOnTheScreen();
  expect(screen.queryByText('Say hello to Ploy')).not.toBeOnTheScreen();
});

it('shows a deleted account without its name and messages', async () => {
  const otherUser = { ...TEACHER, name: '', isActive: false };
  mockThread([buildMessage(1, { text: '', isDeleted: true })], { otherUser, canSend: false });

  await renderThread();

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.getByText('This message was deleted')).toBeOnTheScreen();
  expect(screen.getByText('This account is no longer available.')).toBeOnTheScreen();
});
