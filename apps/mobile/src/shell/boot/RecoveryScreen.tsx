import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { EmptyState } from '@shared/ui/EmptyState';
import { Screen } from '@shared/ui/Screen';
import type { LoadFailure } from '@shell/state/document';
import { loadDocumentAtom, replaceUnreadableDocumentAtom } from '@shell/state/documentLifecycle';

const FAILURE_MESSAGES: Record<LoadFailure, string> = {
  readError: "The phone's storage didn't answer. Try again, or restart the phone.",
  invalid: 'It looks damaged. Try again, or start fresh.',
  newerVersion: 'A newer version of Dollyhand saved it. Update the app to open it.',
};

export function RecoveryScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const loadDocument = useSetAtom(loadDocumentAtom);
  const replaceDocument = useSetAtom(replaceUnreadableDocumentAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorTitle, setErrorTitle] = useState<string | null>(null);

  async function retryLoad(): Promise<void> {
    setErrorTitle(null);
    await loadDocument();
    // On success this screen has already been replaced.
    setErrorTitle("It still can't be opened");
  }

  function startFresh(): void {
    replaceDocument().catch(() => setErrorTitle("Couldn't keep a copy, so nothing was changed"));
  }

  return (
    <Screen>
      <EmptyState
        icon="file-tray-full-outline"
        title="Can't open your saved data"
        message={`${FAILURE_MESSAGES[failure]} Nothing has been deleted.`}
      >
        <Button label="Try again" variant="primary" onPress={() => void retryLoad()} />
        <Button label="Start fresh" onPress={() => setIsConfirming(true)} />
      </EmptyState>
      {errorTitle !== null && <Banner icon="alert-circle" title={errorTitle} />}
      {isConfirming && (
        <ConfirmDialog
          title="Start fresh?"
          message="You start without your computers, takes and credit balance. A copy of the old data stays on this phone."
          confirmLabel="Start fresh"
          onConfirm={startFresh}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
