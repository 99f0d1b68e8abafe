import { atom } from 'jotai';

import type { Unsubscribe } from '@link/transport';
import { sessionAtom } from '@shell/connection/activeSession';
import { loadDocumentAtom } from '@shell/state/documentLifecycle';
import {
  isForegroundAtom,
  networkAtom,
  refreshLocalDateAtom,
  watchLocalDateAtom,
} from '@shell/state/environment';
import { flushWritesAtom, servicesAtom } from '@shell/state/store';

/** Loads the document and follows the network and the date until the returned function is called. */
export const startAppAtom = atom(null, (get, set): Unsubscribe => {
  void set(loadDocumentAtom);
  const stopWatchingDate = set(watchLocalDateAtom);
  const stopWatchingNetwork = get(servicesAtom).network.subscribe((state) => {
    if (state.route !== get(networkAtom).route) {
      get(sessionAtom)?.handleNetworkChange();
    }
    set(networkAtom, state);
  });
  return () => {
    stopWatchingDate();
    stopWatchingNetwork();
  };
});

export const setForegroundAtom = atom(null, (_get, set, isForeground: boolean) => {
  set(isForegroundAtom, isForeground);
  set(refreshLocalDateAtom);
  if (!isForeground) {
    // The system may kill a background app before a debounced write starts.
    void set(flushWritesAtom);
  }
});
