import { atom, type Getter } from 'jotai';

import {
  Handshake,
  type HandshakeFailure,
  type HandshakeOptions,
  type HandshakeSuccess,
} from '@link/handshake';
import { startReconnecting } from '@link/reconnect';
import type { Address, Unsubscribe } from '@link/transport';
import { getComputerPluginKey } from '@shell/document/computers';
import type { Computer } from '@shell/document/schema';
import { Session } from '@shell/session/session';
import { documentAtom } from '@shell/state/document';
import { servicesAtom } from '@shell/state/store';

export const sessionAtom = atom<Session | null>(null);

/** Set when reconnecting gives up; cleared by the next connection attempt. */
export const lostConnectionAtom = atom<{ address: Address; failure: HandshakeFailure } | null>(
  null,
);

const reconnectionAtom = atom<{ cancel: Unsubscribe } | null>(null);

export function startHandshake(
  get: Getter,
  options: Pick<HandshakeOptions, 'address' | 'pluginKey' | 'getCredential' | 'onResult'>,
): Handshake {
  const { openSocket, clock, phoneName, identifiers } = get(servicesAtom);
  const { phoneId } = get(documentAtom);
  const phoneNonce = identifiers.createUuid();
  return new Handshake({ ...options, openSocket, clock, phoneId, phoneName, phoneNonce });
}

export const disconnectAtom = atom(null, (get, set) => {
  get(reconnectionAtom)?.cancel();
  get(sessionAtom)?.close();
  set(reconnectionAtom, null);
  set(sessionAtom, null);
  set(lostConnectionAtom, null);
});

/** Replaces the active session, and keeps the new one connected until reconnecting gives up. */
export const openSessionAtom = atom(
  null,
  (get, set, computer: Computer, fingerprint: string, { channel, token }: HandshakeSuccess) => {
    set(disconnectAtom);
    const session = new Session({ get, set }, computer, fingerprint);

    function reconnect(): void {
      const cancel = startReconnecting({
        clock: get(servicesAtom).clock,
        startHandshake: (onResult) =>
          startHandshake(get, {
            address: computer,
            pluginKey: getComputerPluginKey(computer),
            getCredential: () => Promise.resolve({ token }),
            onResult,
          }),
        onResult: (result) => {
          if (result.status === 'connected') {
            session.attachChannel(result.channel, reconnect);
          } else {
            set(disconnectAtom);
            set(lostConnectionAtom, { address: computer, failure: result });
          }
        },
      });
      set(reconnectionAtom, { cancel });
    }

    session.attachChannel(channel, reconnect);
    set(sessionAtom, session);
  },
);
