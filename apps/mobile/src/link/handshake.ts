import { Channel } from './channel';
import { getHelloPluginKey, isPluginSupported } from './identity';
import { truncateName } from './limits';
import type { Hello, PluginMessage } from './messages';
import { computeProof } from './proof';
import type { Address, Clock, OpenSocket, Unsubscribe } from './transport';

const HANDSHAKE_TIMEOUT_MS = 5000;

export type Credential = { code: string } | { token: string };

export type HandshakeFailure =
  | { status: 'unreachable' }
  | { status: 'outdated' | 'unpaired' | 'busy' | 'tokenRejected' | 'invalidProof'; hello: Hello }
  | { status: 'wrongCode'; hello: Hello; attemptsLeft: number };

export interface HandshakeSuccess {
  status: 'connected';
  hello: Hello;
  token: string;
  channel: Channel;
}

export interface HandshakeOptions {
  openSocket: OpenSocket;
  clock: Clock;
  address: Address;
  /** If set, any other plugin that answers at `address` counts as unreachable. */
  pluginKey?: string;
  phoneId: string;
  phoneName: string;
  phoneNonce: string;
  /** Resolves null if the phone has no credential for the plugin that answered. */
  getCredential: (hello: Hello) => Promise<Credential | null>;
  /**
   * Called once. It is a callback, not a promise, so that the caller can begin the session
   * before the `scene` that follows `welcome` is delivered.
   */
  onResult: (result: HandshakeSuccess | HandshakeFailure) => void;
}

/** One attempt to open a session, on its own socket. */
export class Handshake {
  private readonly channel: Channel;
  private readonly cancelTimeout: Unsubscribe;
  private hello: Hello | null = null;
  private credential: Credential | null = null;
  private isSettled = false;

  constructor(private readonly options: HandshakeOptions) {
    const failAsUnreachable = (): void => this.fail({ status: 'unreachable' });
    this.cancelTimeout = options.clock.setTimeout(failAsUnreachable, HANDSHAKE_TIMEOUT_MS);
    this.channel = new Channel(options.openSocket, options.address, {
      onMessage: (message) => this.handleMessage(message),
      onJpeg: (jpeg) => jpeg.dispose(),
      onClose: failAsUnreachable,
    });
  }

  /** True between the plugin's hello and the result. */
  isAuthenticating(): boolean {
    return this.hello !== null && !this.isSettled;
  }

  /** Closes the socket without calling `onResult`. Does nothing after a result. */
  cancel(): void {
    if (this.settle()) {
      this.channel.close();
    }
  }

  private handleMessage(message: PluginMessage): void {
    if (message.t === 'hello' && !this.hello) {
      this.hello = message;
      void this.answerHello(message);
    } else if (this.hello && this.credential) {
      this.handleAuthResponse(message, this.hello, this.credential);
    }
  }

  private async answerHello(hello: Hello): Promise<void> {
    const { pluginKey } = this.options;
    if (pluginKey !== undefined && pluginKey !== getHelloPluginKey(hello)) {
      return this.fail({ status: 'unreachable' });
    }
    if (!isPluginSupported(hello.ver)) {
      return this.fail({ status: 'outdated', hello });
    }
    const { phoneId: phone, phoneName, phoneNonce: nonce, getCredential } = this.options;
    this.credential = await getCredential(hello);
    if (!this.credential) {
      this.fail({ status: 'unpaired', hello });
    } else if ('code' in this.credential) {
      const { code } = this.credential;
      this.channel.send({ t: 'pair', code, phone, name: truncateName(phoneName) });
    } else {
      const proof = computeProof('phone', this.credential.token, hello.nonce ?? '', nonce);
      this.channel.send({ t: 'auth', phone, nonce, proof });
    }
  }

  private handleAuthResponse(message: PluginMessage, hello: Hello, credential: Credential): void {
    if (message.t === 'paired' && 'code' in credential) {
      this.succeed(hello, message.token);
    } else if (message.t === 'welcome' && 'token' in credential) {
      const { token } = credential;
      const expected = computeProof('host', token, hello.nonce ?? '', this.options.phoneNonce);
      if (message.proof === expected) {
        this.succeed(hello, token);
      } else {
        this.fail({ status: 'invalidProof', hello });
      }
    } else if (message.t === 'denied' && message.reason === 'code') {
      this.fail({ status: 'wrongCode', hello, attemptsLeft: message.left ?? 0 });
    } else if (message.t === 'denied') {
      this.fail({ status: message.reason === 'busy' ? 'busy' : 'tokenRejected', hello });
    }
  }

  private succeed(hello: Hello, token: string): void {
    if (this.settle()) {
      this.options.onResult({ status: 'connected', hello, token, channel: this.channel });
    }
  }

  private fail(failure: HandshakeFailure): void {
    if (this.settle()) {
      this.channel.close();
      this.options.onResult(failure);
    }
  }

  /** Returns false if the attempt had already settled. */
  private settle(): boolean {
    const wasPending = !this.isSettled;
    this.isSettled = true;
    this.cancelTimeout();
    return wasPending;
  }
}
