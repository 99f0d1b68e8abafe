import { atom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@shared/theme';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { EmptyState } from '@shared/ui/EmptyState';
import { ListCell } from '@shared/ui/List';
import { ScreenFrame, useColumnStyle } from '@shared/ui/Screen';
import { sessionAtom } from '@shell/connection/activeSession';
import { removeTake } from '@shell/document/takes';
import { navigateBack } from '@shell/navigation/paths';
import { takesAtom, updateDocumentAtom } from '@shell/state/document';
import { WriteFailureBanner } from '@shell/storage/WriteFailureBanner';

import { TakeRow } from './TakeRow';

const connectedComputerTakesAtom = atom((get) => {
  const computerId = get(sessionAtom)?.computer.id;
  return get(takesAtom).filter((take) => take.computerId === computerId);
});

export function TakesScreen(): ReactElement {
  const takes = useAtomValue(connectedComputerTakesAtom);
  const isConnected = useAtomValue(sessionAtom) !== null;
  const updateDocument = useSetAtom(updateDocumentAtom);
  const [takeIdToDelete, setTakeIdToDelete] = useState<string | null>(null);
  const columnStyle = useColumnStyle();

  return (
    <ScreenFrame title="Takes" onBack={navigateBack}>
      <FlatList
        data={takes}
        contentContainerStyle={columnStyle}
        windowSize={7}
        ListHeaderComponent={WriteFailureBanner}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={takes.length}>
            <TakeRow take={item} onDelete={setTakeIdToDelete} />
          </ListCell>
        )}
        ListEmptyComponent={
          isConnected ? (
            <EmptyState
              icon="film-outline"
              title="No takes yet"
              message="Go back to Camera and hold record to make one."
            />
          ) : (
            <EmptyState
              icon="film-outline"
              title="Not connected"
              message="Connect to a computer to see its takes."
            />
          )
        }
      />
      {takeIdToDelete !== null && (
        <ConfirmDialog
          title="Delete this take?"
          message="Only its record on this phone is deleted. Its keyframes remain in your scene: undo them on the computer."
          confirmLabel="Delete"
          onConfirm={() => updateDocument((document) => removeTake(document, takeIdToDelete))}
          onClose={() => setTakeIdToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.sm },
});
