import { useAppState } from '@react-native-community/hooks';
import { Provider } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@shell/services';
import { createStoreWithServices } from '@shell/state/store';

import { setForegroundAtom, startAppAtom } from './lifecycle';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Lives above the router, so that the state and the session survive the error screen. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [store] = useState(() => createStoreWithServices(services));
  const isForeground = useAppState() !== 'background';

  useEffect(() => store.set(startAppAtom), [store]);
  useEffect(() => store.set(setForegroundAtom, isForeground), [store, isForeground]);

  return <Provider store={store}>{children}</Provider>;
}
