import { useLocalSearchParams } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { MAX_NAME_LENGTH } from '@link/limits';
import { Button } from '@shared/ui/Button';
import { ListRow, ListSection } from '@shared/ui/List';
import { Sheet } from '@shared/ui/Sheet';
import { TextField } from '@shared/ui/TextField';
import { ThemedText } from '@shared/ui/ThemedText';
import { disconnectAtom, sessionAtom } from '@shell/connection/activeSession';
import { forgetComputerAtom } from '@shell/connection/connect';
import { getDisplayName, renameComputer } from '@shell/document/computers';
import type { Computer } from '@shell/document/schema';
import { NotFoundScreen } from '@shell/navigation/NotFoundScreen';
import { navigateBack } from '@shell/navigation/paths';
import { computersAtom, EDIT_WRITE_DELAY_MS, updateDocumentAtom } from '@shell/state/document';

import { formatAddress, formatPlatform } from './computerList';

export function ComputerSheet(): ReactElement {
  const { computerId } = useLocalSearchParams();
  const computers = useAtomValue(computersAtom);
  // Read once, so that the sheet keeps its content while it closes after Forget.
  const [computer] = useState(() => computers.find(({ id }) => id === computerId));
  return computer ? <ComputerOptions computer={computer} /> : <NotFoundScreen />;
}

function ComputerOptions({ computer }: { computer: Computer }): ReactElement {
  const isConnected = useAtomValue(sessionAtom)?.computer.id === computer.id;
  const updateDocument = useSetAtom(updateDocumentAtom);
  const disconnect = useSetAtom(disconnectAtom);
  const forgetComputer = useSetAtom(forgetComputerAtom);
  const [name, setName] = useState(getDisplayName(computer));
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);

  function handleNameChange(text: string): void {
    setName(text);
    updateDocument((document) => renameComputer(document, computer.id, text), EDIT_WRITE_DELAY_MS);
  }

  function handleDisconnect(): void {
    disconnect();
    navigateBack();
  }

  function handleForget(): void {
    forgetComputer(computer);
    navigateBack();
  }

  // Confirmed in place: iOS cannot dismiss a dialog and the modal under it at the same time.
  if (isConfirmingForget) {
    return (
      <Sheet title="Forget this computer?" onClose={navigateBack}>
        <ThemedText color="muted">
          Its pairing, settings and list of takes are removed from this phone. Keyframes in your
          scenes stay.
        </ThemedText>
        <Button label="Forget" variant="destructive" onPress={handleForget} />
        <Button label="Cancel" onPress={() => setIsConfirmingForget(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={formatPlatform(computer.hostApp, computer.os)} onClose={navigateBack}>
      <TextField
        label="Rename"
        placeholder={computer.name}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        value={name}
        onChangeText={handleNameChange}
        onSubmitEditing={navigateBack}
      />
      <ListSection footer={`${formatAddress(computer)} · Plugin ${computer.pluginVersion}`}>
        {isConnected && <ListRow title="Disconnect" icon="power" onPress={handleDisconnect} />}
        <ListRow
          title="Forget this computer"
          titleColor="danger"
          icon="trash-outline"
          iconColor="danger"
          onPress={() => setIsConfirmingForget(true)}
        />
      </ListSection>
      <Button label="Done" variant="primary" onPress={navigateBack} />
    </Sheet>
  );
}
