import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '@shared/fonts';
import { RootStack } from '@shell/navigation/RootStack';
import { loadStatusAtom } from '@shell/state/document';

import { RecoveryScreen } from './RecoveryScreen';

/** Keeps the splash screen up until the fonts and the document have loaded. */
export function StartupGate(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAtomValue(loadStatusAtom);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      void hideAsync();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (loadStatus !== 'ready') {
    return <RecoveryScreen failure={loadStatus} />;
  }
  return (
    <GestureHandlerRootView>
      <OverlayProvider>
        <ToastProvider>
          <RootStack />
        </ToastProvider>
      </OverlayProvider>
    </GestureHandlerRootView>
  );
}
