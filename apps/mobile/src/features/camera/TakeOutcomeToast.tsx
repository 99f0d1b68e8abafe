import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { playHaptic } from '@shared/haptics';
import { takeOutcomeAtom } from '@shell/session/takeOutcome';

import { describeTakeOutcome } from './takeMessages';
import { useViewfinderToast } from './useViewfinderToast';

export function TakeOutcomeToast(): null {
  const outcome = useAtomValue(takeOutcomeAtom);
  const isFocused = useIsFocused();
  const showToast = useEffectEvent(useViewfinderToast());

  useEffect(() => showToast(null), [isFocused]);

  useEffect(() => {
    showToast(outcome && describeTakeOutcome(outcome));
    if (outcome?.status === 'failed') {
      playHaptic('failed');
    }
  }, [outcome]);

  return null;
}
