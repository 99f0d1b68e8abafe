import { exceedsByteLimit, MAX_HANDSHAKE_TEXT_BYTES, MAX_SESSION_TEXT_BYTES } from './limits';
import { parsePluginMessage, type PhoneMessage, type PluginMessage } from './messages';
import type { Address, BinaryMessage, OpenSocket, Socket } from './transport';

export interface ChannelListener {
  onMessage(message: PluginMessage): void;
  onJpeg(jpeg: BinaryMessage): void;
  onClose(): void;
}

/** A socket that carries validated messages within the protocol's size limits. */
export class Channel {
  private readonly socket: Socket;
  private maxTextBytes = MAX_HANDSHAKE_TEXT_BYTES;

  constructor(
    openSocket: OpenSocket,
    address: Address,
    private listener: ChannelListener,
  ) {
    this.socket = openSocket(address, {
      onText: (text) => this.handleText(text),
      onBinary: (message) => this.listener.onJpeg(message),
      onClose: () => this.listener.onClose(),
    });
  }

  /** Replaces the handshake's listener and raises the size limit. */
  beginSession(listener: ChannelListener): void {
    this.listener = listener;
    this.maxTextBytes = MAX_SESSION_TEXT_BYTES;
  }

  send(message: PhoneMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  close(): void {
    this.socket.close();
  }

  private handleText(text: string): void {
    if (exceedsByteLimit(text, this.maxTextBytes)) {
      this.socket.close();
      this.listener.onClose();
      return;
    }
    const message = parsePluginMessage(text);
    if (message) {
      this.listener.onMessage(message);
    }
  }
}
