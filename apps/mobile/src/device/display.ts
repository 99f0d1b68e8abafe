import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@link/transport';
import type { Display } from '@shell/services';

import * as androidRotation from './androidRotation';
import * as iosRotation from './iosRotation';

type NativeCall = () => Promise<void>;

/**
 * Reference-counts a native lock. The calls run in order, so a short press cannot release the lock
 * before it is acquired.
 */
function createSharedLock(acquireLock: NativeCall, releaseLock: NativeCall): () => Unsubscribe {
  const owners = new Set<symbol>();
  let queue = Promise.resolve();

  function enqueueCall(call: NativeCall): void {
    // The system may refuse a lock, and a take must go on without it.
    queue = queue.then(call).catch((error: unknown) => console.warn('Display lock failed', error));
  }

  return () => {
    const owner = Symbol();
    owners.add(owner);
    if (owners.size === 1) {
      enqueueCall(acquireLock);
    }
    return () => {
      if (owners.delete(owner) && owners.size === 0) {
        enqueueCall(releaseLock);
      }
    };
  };
}

export function createDisplay(): Display {
  const rotation = Platform.OS === 'ios' ? iosRotation : androidRotation;
  return {
    subscribeToRotation: rotation.subscribeToRotation,
    lockRotation: createSharedLock(rotation.lockCurrentRotation, unlockAsync),
    keepAwake: createSharedLock(
      () => activateKeepAwakeAsync(),
      () => deactivateKeepAwake(),
    ),
  };
}
