import { act } from '@testing-library/react-native';

import { socket } from '@/api/socket';

export class FakeWebSocket {
  static instances = [];

  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }
}

export async function emitSocketEvent(event) {
  await act(async () => FakeWebSocket.instances.at(-1).onmessage({ data: JSON.stringify(event) }));
}

export async function openSocket({ hasCall = false } = {}) {
  socket.connect('test-token');
  FakeWebSocket.instances.at(-1).onopen();
  await emitSocketEvent({ type: 'auth.ok', versions: {}, hasCall });
}

let versionCount = 0;

/** Reports a change of `resources`, as the server does after a write. Call `openSocket` first. */
export async function emitDataChange(...resources) {
  versionCount += 1;
  const versions = Object.fromEntries(resources.map((resource) => [resource, `v${versionCount}`]));
  await emitSocketEvent({ type: 'data.changed', versions });
}

export async function dropSocket() {
  await act(async () => FakeWebSocket.instances.at(-1).onclose());
}

export function listSentFrames(type) {
  return FakeWebSocket.instances
    .flatMap((instance) => instance.sentFrames)
    .filter((frame) => frame.type === type);
}
