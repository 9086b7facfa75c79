import type { RealtimeMessage, RealtimeRequest } from '@/services/api/schema';

import { PING_INTERVAL_MS, RealtimeClient, RESPONSE_TIMEOUT_MS } from './RealtimeClient';

let sockets: FakeSocket[] = [];

class FakeSocket {
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  readonly requests: RealtimeRequest[] = [];
  isClosed = false;

  constructor() {
    sockets.push(this);
  }

  send(data: string) {
    this.requests.push(JSON.parse(data) as RealtimeRequest);
  }

  close() {
    this.isClosed = true;
  }

  receive(message: RealtimeMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

function getLatestSocket(): FakeSocket {
  const socket = sockets.at(-1);
  if (!socket) throw new Error('expected a socket, but none was created');
  return socket;
}

function createListener() {
  return { onMessage: jest.fn(), onReconnect: jest.fn() };
}

function connectClient() {
  const client = new RealtimeClient('ws://localhost/realtime');
  const listener = createListener();
  const unsubscribe = client.subscribe('tournament:1', listener);
  getLatestSocket().onopen?.();
  getLatestSocket().receive({ type: 'pong' });
  return { client, listener, unsubscribe };
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => new FakeSocket() as unknown as WebSocket);
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('topics share one socket', () => {
  const { client } = connectClient();
  client.subscribe('series:2', createListener());
  expect(sockets.map((socket) => socket.requests.map(({ topic }) => topic))).toEqual([
    ['tournament:1', 'series:2'],
  ]);
});

test('a listener receives only its own topic', () => {
  const { listener } = connectClient();
  getLatestSocket().receive({ type: 'standings', topic: 'series:2' });
  getLatestSocket().receive({ type: 'scoreboard', topic: 'tournament:1' });
  expect(listener.onMessage.mock.calls).toEqual([[{ type: 'scoreboard', topic: 'tournament:1' }]]);
});

test('the socket closes when the last listener leaves', () => {
  const { unsubscribe } = connectClient();
  unsubscribe();
  expect(getLatestSocket().isClosed).toBe(true);
});

test('the retry delay doubles up to 15 seconds', () => {
  connectClient();
  const delaysMs = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    getLatestSocket().onclose?.();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a reconnect subscribes again and notifies the listener', () => {
  const { listener } = connectClient();
  getLatestSocket().onclose?.();
  jest.advanceTimersToNextTimer();
  getLatestSocket().onopen?.();
  expect(getLatestSocket().requests).toEqual([{ type: 'subscribe', topic: 'tournament:1' }]);
  expect(listener.onReconnect).toHaveBeenCalledTimes(1);
});

test('an unanswered ping marks the client disconnected', () => {
  const { client } = connectClient();
  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  expect(client.getStatus()).toBe('disconnected');
});

test('a disabled client does not retry', () => {
  const { client } = connectClient();
  client.setEnabled(false);
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

test('enabling reconnects without a delay', () => {
  const { client } = connectClient();
  client.setEnabled(false);
  client.setEnabled(true);
  expect(sockets).toHaveLength(2);
});
