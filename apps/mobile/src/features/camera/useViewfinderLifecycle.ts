import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { playHaptic } from '@shared/haptics';
import { isAdPlayingAtom } from '@shell/credits/ads';
import type { Session } from '@shell/session/session';
import { isForegroundAtom } from '@shell/state/environment';
import { servicesAtom } from '@shell/state/store';

/** Ties streaming, the screen and haptics to what the viewfinder is doing. */
export function useViewfinderLifecycle(session: Session, isRecording: boolean): void {
  const { display } = useAtomValue(servicesAtom);
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(isForegroundAtom);
  const isAdPlaying = useAtomValue(isAdPlayingAtom);
  const isVisible = isFocused && isForeground && !isAdPlaying;

  useEffect(() => {
    session.setViewfinderVisible(isVisible);
    return () => session.setViewfinderVisible(false);
  }, [session, isVisible]);

  useEffect(() => (isFocused ? display.keepAwake() : undefined), [display, isFocused]);

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    playHaptic('takeStarted');
    const unlockRotation = display.lockRotation();
    return () => {
      playHaptic('takeStopped');
      unlockRotation();
    };
  }, [display, isRecording]);
}
