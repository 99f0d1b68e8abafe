import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { formatBalance } from '@shared/format';
import { Button } from '@shared/ui/Button';
import { Sheet } from '@shared/ui/Sheet';
import { ThemedText } from '@shared/ui/ThemedText';
import { sessionAtom } from '@shell/connection/activeSession';
import { MAX_PRO_SEATS } from '@shell/document/seats';
import { navigateBack } from '@shell/navigation/paths';
import { walletAtom } from '@shell/state/document';

import { SeatSection } from './SeatSection';

const chooseCreditsAtom = atom(null, (get, set) => {
  const session = get(sessionAtom);
  if (session) {
    set(session.entitlement.hasChosenCreditsAtom, true);
  }
});

export function SeatChoiceSheet(): ReactElement {
  const { secondsRemaining } = useAtomValue(walletAtom);
  const chooseCredits = useSetAtom(chooseCreditsAtom);

  function handleUseCredits(): void {
    chooseCredits();
    navigateBack();
  }

  return (
    <Sheet title={`Pro covers ${MAX_PRO_SEATS} computers`} onClose={navigateBack}>
      <ThemedText color="muted">
        Remove one to record here without limits, or use your credits.
      </ThemedText>
      <SeatSection onRemoved={navigateBack} />
      <Button
        label={`Use credits (${formatBalance(secondsRemaining)})`}
        onPress={handleUseCredits}
      />
    </Sheet>
  );
}
