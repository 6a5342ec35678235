import { RealtimeClient } from './RealtimeClient';
import { type FakeWebSocket, mockWebSocket } from '../../../testing/FakeWebSocket';
import { configureApiClient } from '../api/client';

let sockets: FakeWebSocket[];

function createConnectedClient() {
  const client = new RealtimeClient('token');
  client.connect();
  sockets[0].completeHandshake();
  return client;
}

beforeEach(() => {
  sockets = mockWebSocket();
  configureApiClient('https://api.example.com');
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

test('an https server is reached over wss with the token', () => {
  createConnectedClient();

  expect(sockets[0].url).toBe('wss://api.example.com/chat?token=token');
});

test('a lost connection is replaced within a second', () => {
  createConnectedClient();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

test('the delay doubles after a failed attempt', () => {
  createConnectedClient();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  sockets[1].onclose({ code: 1006 });

  jest.advanceTimersByTime(1_900);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(100);
  expect(sockets).toHaveLength(3);
});

test('a connection that does not answer a ping counts as lost', () => {
  const client = createConnectedClient();

  jest.advanceTimersByTime(40_000);

  expect(client.isConnected).toBe(false);
});

test('a rejected token ends reconnection', () => {
  createConnectedClient();

  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

test('a frame is refused while disconnected', () => {
  const client = createConnectedClient();

  sockets[0].onclose({ code: 1006 });

  expect(client.sendFrame({ type: 'ping' })).toBe(false);
});
