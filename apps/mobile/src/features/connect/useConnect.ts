import { router, useFocusEffect } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';

import type { Address } from '@link/transport';
import { playHaptic } from '@shared/haptics';
import {
  cancelConnectAtom,
  connectAtom,
  type ConnectFailure,
  type ConnectRequest,
} from '@shell/connection/connect';
import { getPairingPath, navigateToTab, PATHS } from '@shell/navigation/paths';

export interface FailedAttempt {
  failure: ConnectFailure;
  address: Address;
}

interface Connector {
  pendingRequest: ConnectRequest | null;
  failedAttempt: FailedAttempt | null;
  setFailedAttempt: (attempt: FailedAttempt) => void;
  connect: (request: ConnectRequest) => Promise<void>;
  openPairing: (name: string, address: Address) => void;
}

/** Connects, then goes on to Camera or to pairing. Leaving the screen cancels the attempt. */
export function useConnect(presentation: 'tab' | 'sheet'): Connector {
  const startConnection = useSetAtom(connectAtom);
  const cancelConnection = useSetAtom(cancelConnectAtom);
  const [pendingRequest, setPendingRequest] = useState<ConnectRequest | null>(null);
  const [failedAttempt, setFailedAttempt] = useState<FailedAttempt | null>(null);
  const isSheet = presentation === 'sheet';

  useFocusEffect(
    useCallback(
      () => () => {
        cancelConnection();
        setFailedAttempt(null);
      },
      [cancelConnection],
    ),
  );

  function openPairing(name: string, address: Address): void {
    const navigate = isSheet ? router.replace : router.navigate;
    navigate(getPairingPath(name, address));
  }

  async function connect(request: ConnectRequest): Promise<void> {
    setFailedAttempt(null);
    setPendingRequest(request);
    const result = await startConnection(request);
    setPendingRequest((latestRequest) => (latestRequest === request ? null : latestRequest));
    if (result.status === 'connected') {
      playHaptic('succeeded');
      navigateToTab(PATHS.camera);
    } else if (result.status === 'unpaired') {
      openPairing(result.hello.name, request.address);
    } else if (result.status !== 'cancelled') {
      playHaptic('failed');
      setFailedAttempt({ failure: result, address: request.address });
    }
  }

  return { pendingRequest, failedAttempt, setFailedAttempt, connect, openPairing };
}
