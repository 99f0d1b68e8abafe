import type { Hello, PhoneMessage, Scene, SceneCamera } from '@link/messages';
import { computeProof } from '@link/proof';
import type { OpenSocket, SocketListener } from '@link/transport';

export const FAKE_TOKEN = 'ab'.repeat(32);

export function buildHello(overrides: Partial<Hello> = {}): Hello {
  return {
    t: 'hello',
    name: 'Studio-PC',
    host: 'blender',
    os: 'windows',
    port: 47800,
    ver: '2.1',
    id: 'machine-0',
    ...overrides,
  };
}

export function buildCamera(id: string, overrides: Partial<SceneCamera> = {}): SceneCamera {
  const lens = { focalMm: 50, dofOn: false, aperture: 4, focusM: 3 };
  return { id, name: id, ...lens, hasDof: true, animated: false, problem: null, ...overrides };
}

/** An in-memory peer for tests on a fake clock. It can withhold replies, as no real plugin would. */
export class FakePlugin {
  hello = buildHello({ nonce: 'plugin-nonce' });
  scene: Scene = {
    t: 'scene',
    cameras: [buildCamera('wide'), buildCamera('close', { focalMm: 85 })],
    selected: 'wide',
    fps: 24,
    start: 1,
    end: 240,
    aspect: 16 / 9,
  };
  token = FAKE_TOKEN;
  isSilent = false;
  /** Messages of these types are recorded but get no reply. */
  unansweredTypes: PhoneMessage['t'][] = [];
  received: PhoneMessage[] = [];
  connectionCount = 0;
  listener: SocketListener | null = null;

  readonly openSocket: OpenSocket = (_address, listener) => {
    this.connectionCount += 1;
    this.listener = listener;
    this.send(this.hello);
    return {
      send: (text) => this.listener === listener && this.handleMessage(JSON.parse(text)),
      close: () => {
        if (this.listener === listener) {
          this.listener = null;
        }
      },
    };
  };

  getReceived<Type extends PhoneMessage['t']>(type: Type) {
    return this.received.filter(
      (message): message is PhoneMessage & { t: Type } => message.t === type,
    );
  }

  send(message: object) {
    const { listener } = this;
    if (!this.isSilent) {
      const text = JSON.stringify(message);
      void Promise.resolve().then(() => this.listener === listener && listener?.onText(text));
    }
  }

  changeScene(changes: Partial<Scene>) {
    this.scene = { ...this.scene, ...changes };
    this.send(this.scene);
  }

  dropConnection() {
    this.listener?.onClose();
    this.listener = null;
  }

  private handleMessage(message: PhoneMessage) {
    this.received.push(message);
    if (this.unansweredTypes.includes(message.t)) {
      return;
    }
    if (message.t === 'pair') {
      this.openSession({ t: 'paired', token: this.token });
    } else if (message.t === 'auth') {
      this.openSession({
        t: 'welcome',
        proof: computeProof('host', this.token, this.hello.nonce!, message.nonce),
      });
    } else if (message.t === 'ping') {
      this.send({ t: 'pong', n: message.n });
    } else if (message.t === 'select') {
      this.changeScene({ selected: message.camera });
    } else if (message.t === 'take.end' && message.frames > 0) {
      this.send({ t: 'take.done', take: message.take, frames: message.frames, name: 'Take 1' });
    }
  }

  private openSession(authResponse: object) {
    this.send(authResponse);
    this.send(this.scene);
    this.send({ t: 'frame', frame: this.scene.start, playing: false });
  }
}
