import { atom, type Getter } from 'jotai';

import type { Credential, HandshakeFailure, HandshakeSuccess } from '@link/handshake';
import { getHelloPluginKey, getMachineId } from '@link/identity';
import type { Hello } from '@link/messages';
import type { Address } from '@link/transport';
import {
  describeComputer,
  findComputer,
  findFreeTokenSlot,
  removeComputer,
  upsertComputer,
} from '@shell/document/computers';
import type { Computer } from '@shell/document/schema';
import { documentAtom, updateDocumentAtom } from '@shell/state/document';
import { runtimeAtom, servicesAtom } from '@shell/state/store';
import { getPairingTokenKey } from '@shell/storage/keys';

import {
  disconnectAtom,
  lostConnectionAtom,
  openSessionAtom,
  sessionAtom,
  startHandshake,
} from './activeSession';

export type ConnectFailure = HandshakeFailure | { status: 'tooManyComputers' };
export type ConnectResult = ConnectFailure | { status: 'connected' } | { status: 'cancelled' };

export interface ConnectRequest {
  address: Address;
  /** Pairs with this code. Without it, the stored token is used. */
  code?: string;
  /** The plugin expected at `address`. Any other counts as unreachable. */
  pluginKey?: string;
}

const pendingAttemptAtom = atom<{ cancel: () => void } | null>(null);

/** A token that cannot be read counts as missing, which leads to pairing again. */
async function readStoredCredential(get: Getter, hello: Hello): Promise<Credential | null> {
  const computer = findComputer(get(documentAtom), getHelloPluginKey(hello));
  if (!computer) {
    return null;
  }
  const { secureQueue } = get(runtimeAtom);
  const token = await secureQueue.read(getPairingTokenKey(computer.tokenSlot)).catch(() => null);
  return token === null ? null : { token };
}

/** Returns null if the computer is new and every token slot is taken. */
const storeComputerAtom = atom(null, (get, set, hello: Hello, address: Address) => {
  const { identifiers, clock } = get(servicesAtom);
  const known = findComputer(get(documentAtom), getHelloPluginKey(hello));
  const tokenSlot = known?.tokenSlot ?? findFreeTokenSlot(get(documentAtom));
  if (tokenSlot === undefined) {
    return null;
  }
  const computer: Computer = {
    ...describeComputer(hello, address, clock.getDate()),
    id: known?.id ?? identifiers.createUuid(),
    customName: known?.customName ?? null,
    tokenSlot,
  };
  set(updateDocumentAtom, (document) => upsertComputer(document, computer));
  return computer;
});

export const cancelConnectAtom = atom(null, (get) => get(pendingAttemptAtom)?.cancel());

/** Opens a session, cancelling any earlier attempt. */
export const connectAtom = atom(null, (get, set, { address, code, pluginKey }: ConnectRequest) => {
  set(cancelConnectAtom);
  set(lostConnectionAtom, null);
  const { services, secureQueue } = get(runtimeAtom);
  let fingerprint = '';

  async function getCredential(hello: Hello): Promise<Credential | null> {
    // Hashing is asynchronous, and the session has to open synchronously with the result.
    fingerprint = await services.identifiers.computeSha256Hex(getMachineId(hello));
    return code === undefined ? readStoredCredential(get, hello) : { code };
  }

  function completeConnection(success: HandshakeSuccess): ConnectResult {
    const computer = set(storeComputerAtom, success.hello, address);
    if (!computer) {
      success.channel.close();
      return { status: 'tooManyComputers' };
    }
    if (code !== undefined) {
      secureQueue.write(getPairingTokenKey(computer.tokenSlot), () => success.token);
    }
    set(openSessionAtom, computer, fingerprint, success);
    return { status: 'connected' };
  }

  return new Promise<ConnectResult>((resolve) => {
    const handshake = startHandshake(get, {
      address,
      pluginKey,
      getCredential,
      onResult: (result) =>
        resolve(result.status === 'connected' ? completeConnection(result) : result),
    });
    set(pendingAttemptAtom, {
      cancel: () => {
        handshake.cancel();
        resolve({ status: 'cancelled' });
      },
    });
  });
});

export const forgetComputerAtom = atom(null, (get, set, computer: Computer) => {
  set(cancelConnectAtom);
  set(lostConnectionAtom, null);
  if (get(sessionAtom)?.computer.id === computer.id) {
    set(disconnectAtom);
  }
  get(runtimeAtom).secureQueue.write(getPairingTokenKey(computer.tokenSlot), () => null);
  set(updateDocumentAtom, (document) => removeComputer(document, computer.id));
});
