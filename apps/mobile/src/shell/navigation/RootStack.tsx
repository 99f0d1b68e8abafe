import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useTheme } from '@shared/theme';
import { lostConnectionAtom } from '@shell/connection/activeSession';

import { navigateToTab, PATHS } from './paths';

const SHEET_ROUTES = ['pair', 'manual', 'seats', 'computers/[computerId]'];
const SESSION_PATHS: string[] = [PATHS.camera, PATHS.takes, PATHS.seatChoice];

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactElement {
  const { scheme, colors } = useTheme();
  const pathname = usePathname();
  const lostConnection = useAtomValue(lostConnectionAtom);

  const leaveSessionScreens = useEffectEvent(() => {
    if (SESSION_PATHS.includes(pathname)) {
      navigateToTab(PATHS.connect);
    }
  });
  useEffect(() => {
    if (lostConnection) {
      leaveSessionScreens();
    }
  }, [lostConnection]);

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={pathname === PATHS.camera ? 'light' : 'auto'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
