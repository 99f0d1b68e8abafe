import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { ListRow, ListSection } from '@shared/ui/List';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { disconnectAtom } from '@shell/connection/activeSession';
import { PATHS } from '@shell/navigation/paths';
import { eraseStoredDataAtom } from '@shell/state/documentLifecycle';

export function DeleteDataSection(): ReactElement {
  const disconnect = useSetAtom(disconnectAtom);
  const eraseStoredData = useSetAtom(eraseStoredDataAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  async function deleteData(): Promise<void> {
    disconnect();
    setErrorMessage(undefined);
    try {
      await eraseStoredData();
      router.navigate(PATHS.connect);
    } catch {
      setErrorMessage("The phone's storage didn't answer, so nothing was deleted. Try again.");
    }
  }

  return (
    <>
      <ListSection footer={errorMessage}>
        <ListRow
          title="Delete my data"
          titleColor="danger"
          icon="trash-outline"
          iconColor="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      {isConfirming && (
        <ConfirmDialog
          title="Delete all your data?"
          message="Computers, settings, takes and earned credit are erased from this phone. Keyframes in your scenes stay, and Restore purchase brings Pro back."
          confirmLabel="Delete"
          onConfirm={() => void deleteData()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
