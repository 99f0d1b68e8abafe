import { once } from 'node:events';

import { WebSocket } from 'ws';

import { parsePluginMessage, type PluginMessage } from '@link/messages';
import { computeProof } from '@link/proof';

import { waitUntil } from './waitUntil';

export const PHONE_ID = 'phone-1';
export const PHONE_NONCE = 'c3a1e0d47b9f4a6e';

type MessageType = PluginMessage['t'];
type MessageOfType<Type> = Extract<PluginMessage, { t: Type }>;

/** The phone's end of a socket. It decodes with the app's parser and has no behaviour of its own. */
export class TestClient {
  readonly messages: PluginMessage[] = [];
  readonly unparsedTexts: string[] = [];
  readonly jpegs: Buffer[] = [];
  private pingCount = 1000;

  private constructor(readonly socket: WebSocket) {
    socket.on('error', () => socket.terminate());
    socket.on('message', (data: Buffer, isBinary) => {
      if (isBinary) {
        this.jpegs.push(data);
        return;
      }
      const message = parsePluginMessage(data.toString());
      if (message) {
        this.messages.push(message);
      } else {
        this.unparsedTexts.push(data.toString());
      }
    });
  }

  /** Resolves once the plugin has sent `hello`. */
  static async connectToPort(port: number, origin?: string) {
    const client = new TestClient(new WebSocket(`ws://127.0.0.1:${port}`, { origin }));
    await once(client.socket, 'open');
    await client.waitForLatest('hello');
    return client;
  }

  sendMessages(...messages: object[]) {
    messages.forEach((message) => this.socket.send(JSON.stringify(message)));
  }

  listMessages<Type extends MessageType>(...types: Type[]) {
    return this.messages.filter((message): message is MessageOfType<Type> =>
      types.includes(message.t as Type),
    );
  }

  /** Waits until the newest message of `type` satisfies `isExpected`. */
  waitForLatest<Type extends MessageType>(
    type: Type,
    isExpected: (message: MessageOfType<Type>) => boolean = () => true,
  ) {
    return waitUntil(`the expected "${type}" arrives`, () =>
      this.listMessages(type).slice(-1).find(isExpected),
    );
  }

  /** Sends `messages` and returns the next message that has one of `answerTypes`. */
  sendRequest<Type extends MessageType>(messages: object[], ...answerTypes: Type[]) {
    const answerIndex = this.listMessages(...answerTypes).length;
    this.sendMessages(...messages);
    return waitUntil(
      `${answerTypes.join(' or ')} arrives`,
      () => this.listMessages(...answerTypes)[answerIndex],
    );
  }

  sendPair(code: string, phone = PHONE_ID) {
    return this.sendRequest([{ t: 'pair', code, phone, name: 'Test phone' }], 'paired', 'denied');
  }

  /** Pairs, waits for the session's first messages and returns the token. */
  async openSession(code: string, phone = PHONE_ID) {
    const answer = await this.sendPair(code, phone);
    if (answer.t === 'denied') {
      throw new Error(`Pairing was denied with reason "${answer.reason}"`);
    }
    await this.waitForLatest('scene');
    await this.waitForLatest('frame');
    return answer.token;
  }

  computeProof(role: 'phone' | 'host', token: string) {
    return computeProof(role, token, this.listMessages('hello')[0]!.nonce!, PHONE_NONCE);
  }

  sendProof(proof: string, phone = PHONE_ID) {
    return this.sendRequest([{ t: 'auth', phone, nonce: PHONE_NONCE, proof }], 'welcome', 'denied');
  }

  sendAuth(token: string, phone = PHONE_ID) {
    return this.sendProof(this.computeProof('phone', token), phone);
  }

  sendTake(...messages: object[]) {
    return this.sendRequest(messages, 'take.done', 'take.failed');
  }

  /** Resolves once the plugin has answered a `ping` sent after `messages`. */
  async sendAndFlush(...messages: object[]) {
    const n = ++this.pingCount;
    this.sendMessages(...messages, { t: 'ping', n });
    await this.waitForLatest('pong', (pong) => pong.n === n);
  }

  /** Uses a WebSocket control frame, so it also works before a session opens. */
  async isOpen() {
    let hasAnswered = false;
    this.socket.once('pong', () => (hasAnswered = true));
    this.socket.ping();
    await waitUntil('the socket answers or closes', () => hasAnswered || this.isClosed());
    return hasAnswered;
  }

  waitUntilClosed() {
    return waitUntil('the socket closes', () => this.isClosed());
  }

  async closeSocket() {
    this.socket.close();
    await this.waitUntilClosed();
  }

  private isClosed() {
    return this.socket.readyState === WebSocket.CLOSED;
  }
}
