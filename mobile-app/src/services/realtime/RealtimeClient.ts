import { getApiUrl, REQUEST_TIMEOUT_MS } from '../api/client';
import { createEmitter } from '../createEmitter';
import type { ClientFrame, ServerFrame } from './frames';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const PING_INTERVAL_MS = 25_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The `/chat` socket. It reconnects with back-off and replaces a connection that stops answering. */
export class RealtimeClient {
  readonly frames = createEmitter<ServerFrame>();
  readonly connectionChanges = createEmitter<boolean>();
  readonly tokenRejections = createEmitter();

  /** True from the server's first frame, which shows that it has accepted the token. */
  isConnected = false;

  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** Runs the one pending step: the next ping, the reply timeout or the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly token: string) {}

  /** Connects at once, or checks the current connection with a ping. */
  connect(): void {
    if (this.isConnected) {
      this.sendPing();
      return;
    }
    this.disconnect();

    const socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/chat?token=${this.token}`);
    socket.onopen = () => this.sendPing();
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data) as ServerFrame);
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), REQUEST_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.setConnected(false);
  }

  /** Returns false, and sends nothing, while the socket is not open. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.socket?.readyState !== WebSocket.OPEN) {
      return false;
    }
    this.socket.send(JSON.stringify(frame));
    return true;
  }

  private sendPing(): void {
    this.sendFrame({ type: 'ping' });
    this.setTimer(() => this.scheduleReconnect(), REQUEST_TIMEOUT_MS);
  }

  private handleFrame(frame: ServerFrame): void {
    this.failureCount = 0;
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
    this.setConnected(true);
    this.frames.emit(frame);
  }

  private handleClose(code: number): void {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.disconnect();
      this.tokenRejections.emit();
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    // The jitter spreads the reconnections of all clients after a server restart.
    this.setTimer(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected !== isConnected) {
      this.isConnected = isConnected;
      this.connectionChanges.emit(isConnected);
    }
  }
}
