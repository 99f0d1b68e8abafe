import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import type { Services } from '@shell/services';

import { ServicesProvider } from './ServicesProvider';

const routeContext = require.context('../../app');

/** Starts the app on `services`. `Wrapper` lets an entry put its own views around it. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <Wrapper>
        <ServicesProvider services={services}>
          <ExpoRoot context={routeContext} />
        </ServicesProvider>
      </Wrapper>
    );
  });
}
