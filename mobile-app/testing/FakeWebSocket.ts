/** Stays unopened until a test calls `completeHandshake`. */
export class FakeWebSocket {
  static OPEN = 1;
  readyState = 0;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {}

  completeHandshake() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
    this.onmessage({ data: '{"type":"pong"}' });
  }
}

/** Replaces the global `WebSocket`. Each socket that is created is appended to the result. */
export function mockWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  globalThis.WebSocket = class extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  };
  return sockets;
}
