import { atom, createStore, type Getter, type Setter } from 'jotai';

import type { Services } from '@shell/services';
import { WriteQueue } from '@shell/storage/writeQueue';

export type Store = ReturnType<typeof createStore>;

/** What a long-lived object needs from the store. A write atom's arguments satisfy it. */
export interface StateAccess {
  get: Getter;
  set: Setter;
}

interface Runtime {
  services: Services;
  storageQueue: WriteQueue;
  secureQueue: WriteQueue;
}

const optionalRuntimeAtom = atom<Runtime | null>(null);
const hasStorageFailedAtom = atom(false);
const hasSecureStoreFailedAtom = atom(false);

export const runtimeAtom = atom((get) => {
  const runtime = get(optionalRuntimeAtom);
  if (!runtime) {
    throw new Error('The store has no services: create it with createStoreWithServices.');
  }
  return runtime;
});

export const servicesAtom = atom((get) => get(runtimeAtom).services);

export const hasWriteFailedAtom = atom(
  (get) => get(hasStorageFailedAtom) || get(hasSecureStoreFailedAtom),
);

export const flushWritesAtom = atom(null, async (get) => {
  const { storageQueue, secureQueue } = get(runtimeAtom);
  await Promise.all([storageQueue.flush(), secureQueue.flush()]);
});

export function createStoreWithServices(services: Services): Store {
  const store = createStore();
  store.set(optionalRuntimeAtom, {
    services,
    storageQueue: new WriteQueue(services.storage, services.clock, (hasFailed) =>
      store.set(hasStorageFailedAtom, hasFailed),
    ),
    secureQueue: new WriteQueue(services.secureStore, services.clock, (hasFailed) =>
      store.set(hasSecureStoreFailedAtom, hasFailed),
    ),
  });
  return store;
}
