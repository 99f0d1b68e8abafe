import { randomBytes } from 'node:crypto';

import type { WebSocket } from 'ws';

import { MAX_HANDSHAKE_TEXT_BYTES } from '@link/limits';
import type { Hello, PhoneMessage, PluginMessage } from '@link/messages';

import type { HostScene } from '../scene/hostScene';
import type { Authenticator, MonotonicClock } from './authenticator';
import { parsePhoneMessage, type PhoneMessageOfType } from './phoneMessages';
import { Session } from './session';

const MAX_PENDING_SOCKETS = 8;
const AUTHENTICATION_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 20_000;

interface PendingConnection {
  nonce: string;
  deadlineMs: number;
}

interface ActiveConnection {
  socket: WebSocket;
  phoneId: string;
  session: Session;
  deadlineMs: number;
}

/** Authenticates sockets, admits one phone at a time and enforces the timeouts. */
export class ConnectionManager {
  private readonly pending = new Map<WebSocket, PendingConnection>();
  private active: ActiveConnection | null = null;

  constructor(
    private readonly scene: HostScene,
    private readonly authenticator: Authenticator,
    private readonly clock: MonotonicClock,
    private readonly onMessage: (message: PhoneMessage) => void,
  ) {}

  getSession(): Session | undefined {
    return this.active?.session;
  }

  acceptSocket(socket: WebSocket, hello: Hello): void {
    const [oldestSocket] = this.pending.keys();
    if (oldestSocket && this.pending.size === MAX_PENDING_SOCKETS) {
      this.closeSocket(oldestSocket);
    }
    const nonce = randomBytes(16).toString('hex');
    const deadlineMs = this.clock.getMonotonicMs() + AUTHENTICATION_TIMEOUT_MS;
    this.pending.set(socket, { nonce, deadlineMs });
    socket.on('message', (data: Buffer, isBinary) => this.receiveData(socket, data, isBinary));
    socket.on('close', () => this.closeSocket(socket));
    socket.send(JSON.stringify({ ...hello, nonce }));
  }

  closeExpiredSockets(): void {
    const nowMs = this.clock.getMonotonicMs();
    for (const [socket, { deadlineMs }] of this.pending) {
      if (nowMs >= deadlineMs) {
        this.closeSocket(socket);
      }
    }
    if (this.active && nowMs >= this.active.deadlineMs) {
      this.closeSocket(this.active.socket);
    }
  }

  private receiveData(socket: WebSocket, data: Buffer, isBinary: boolean): void {
    const pending = this.pending.get(socket);
    if (pending && data.length > MAX_HANDSHAKE_TEXT_BYTES) {
      this.closeSocket(socket);
    } else if (pending && !isBinary) {
      this.receiveHandshakeText(socket, data.toString(), pending.nonce);
    } else if (this.active?.socket === socket && !isBinary) {
      this.receiveSessionText(this.active, data.toString());
    }
  }

  private receiveHandshakeText(socket: WebSocket, text: string, nonce: string): void {
    const message = parsePhoneMessage(text);
    if (message?.t !== 'pair' && message?.t !== 'auth') {
      return;
    }
    const answer = this.answerHandshake(message, nonce);
    socket.send(JSON.stringify(answer));
    if (answer.t !== 'denied') {
      this.openSession(socket, message.phone);
    }
    this.onMessage(message);
  }

  private receiveSessionText(connection: ActiveConnection, text: string): void {
    connection.deadlineMs = this.clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
    const message = parsePhoneMessage(text);
    if (message) {
      connection.session.handleMessage(message);
      this.onMessage(message);
    } else {
      connection.session.handleMalformedText(text);
    }
  }

  private answerHandshake(
    message: PhoneMessageOfType<'pair' | 'auth'>,
    nonce: string,
  ): PluginMessage {
    if (this.active && this.active.phoneId !== message.phone) {
      return { t: 'denied', reason: 'busy' };
    }
    return message.t === 'pair'
      ? this.authenticator.answerPair(message)
      : this.authenticator.answerAuth(message, nonce);
  }

  private openSession(socket: WebSocket, phoneId: string): void {
    if (this.active) {
      this.closeSocket(this.active.socket);
    }
    this.pending.delete(socket);
    const session = new Session(socket, this.scene);
    const deadlineMs = this.clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
    this.active = { socket, phoneId, session, deadlineMs };
    session.start();
  }

  private closeSocket(socket: WebSocket): void {
    socket.close();
    this.pending.delete(socket);
    if (this.active?.socket === socket) {
      this.active.session.stop();
      this.active = null;
    }
  }
}
