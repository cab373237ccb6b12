import { SILENCE_TIMEOUT_MS, startSocketClient } from '../../src/realtime/socketClient';
import { createFakeSocketServer } from '../support/fakeSocketServer';

const HEARTBEAT = { type: 'socket.heartbeat', data: {} };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function connect(...scripts) {
  const { openSocket, sockets } = createFakeSocketServer(...scripts);
  return { sockets, client: startSocketClient({ openSocket, onOpen: () => {}, onEvent: () => {} }) };
}

test('reconnection backs off up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = connect(...Array(7).fill([{ close: true }]));
  jest.advanceTimersByTime(100_000);
  const delays = sockets
    .slice(1)
    .map((socket, index) => Math.round((socket.openedAt - sockets[index].openedAt) / 1000));
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a socket that goes silent is replaced', () => {
  const { sockets } = connect([{ open: true }]);
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS + 1000);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('heartbeats keep a socket open', () => {
  const { sockets } = connect([
    { open: true },
    ...[25_000, 50_000, 75_000].map((afterMs) => ({ afterMs, event: HEARTBEAT })),
  ]);
  jest.advanceTimersByTime(100_000);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([false]);
});

test('a stopped client does not reconnect', () => {
  const { sockets, client } = connect([{ close: true }]);
  jest.advanceTimersByTime(10);
  client.stop();
  jest.advanceTimersByTime(100_000);
  expect(sockets).toHaveLength(1);
});
