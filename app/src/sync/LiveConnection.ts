import { LIVE_NUDGE, LIVE_PATH, LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import type { Ports, Socket, Unsubscribe } from '../ports';
import { getBackoffMs } from './getBackoffMs';

const FIRST_RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;

/** Keeps the live-update socket open, and calls `onNudge` whenever a pull is due. */
export class LiveConnection {
  private socket: Socket | null = null;
  private cancelRetry: Unsubscribe | null = null;
  private failureCount = 0;

  constructor(
    private readonly ports: Ports,
    private readonly credentials: { serverUrl: string; accessToken: string },
    private readonly onNudge: () => void,
  ) {}

  /** Replaces any open socket, which a suspension or a network change may have left half-open. */
  connect(): void {
    this.disconnect();
    const { serverUrl, accessToken } = this.credentials;
    const socket = this.ports.openSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH, {
      onOpen: () => {
        // Android ignores close() while a socket is connecting, so a replaced one can still open.
        if (this.socket === socket) socket.send(JSON.stringify({ accessToken }));
        else socket.close();
      },
      onMessage: (text) => {
        this.failureCount = 0;
        if (text === LIVE_NUDGE) this.onNudge();
      },
      onClose: (code) => {
        if (this.socket === socket) this.handleClose(code);
      },
    });
    this.socket = socket;
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    this.cancelRetry?.();
    socket?.close();
  }

  private handleClose(code: number): void {
    this.socket = null;
    this.failureCount += 1;
    const delayMs = getBackoffMs(this.failureCount, FIRST_RETRY_MS, MAX_RETRY_MS);
    this.cancelRetry = this.ports.clock.setTimer(() => this.connect(), delayMs);
    // The pull's 401, not the socket, ends the session.
    if (code === LIVE_UNAUTHORIZED_CODE) this.onNudge();
  }
}
