export type Unsubscribe = () => void;

export interface Address {
  ip: string;
  port: number;
}

export interface Clock {
  /** Monotonic milliseconds, for durations. */
  getMonotonicMs(): number;
  getDate(): Date;
  /** Calls `callback` once after `delayMs`. The returned function cancels it. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

/** A binary WebSocket message whose bytes stay in native memory until `dispose`. */
export interface BinaryMessage {
  byteLength: number;
  readJpegDataUri(): Promise<string>;
  dispose(): void;
}

export interface SocketListener {
  onText(text: string): void;
  onBinary(message: BinaryMessage): void;
  /** Called at most once, when the connection fails or the peer closes it. */
  onClose(): void;
}

export interface Socket {
  /** Does nothing unless the socket is open. */
  send(text: string): void;
  /** The listener receives no event after this call. */
  close(): void;
}

export type OpenSocket = (address: Address, listener: SocketListener) => Socket;

export interface DatagramSocket {
  /** Rejects if the datagram could not be sent; the socket may be unusable afterwards. */
  send(text: string, address: Address): Promise<void>;
  close(): void;
}

/** Binds a broadcast-capable UDP socket to a free port. */
export type OpenDatagramSocket = (
  onDatagram: (text: string, senderIp: string) => void,
) => Promise<DatagramSocket>;
