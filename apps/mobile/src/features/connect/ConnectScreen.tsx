import { router } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '@shared/theme';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { ListCell } from '@shared/ui/List';
import { ScreenFrame, useColumnStyle } from '@shared/ui/Screen';
import { Spinner } from '@shared/ui/Spinner';
import { lostConnectionAtom, sessionAtom } from '@shell/connection/activeSession';
import { PATHS } from '@shell/navigation/paths';
import { computersAtom } from '@shell/state/document';
import { WriteFailureBanner } from '@shell/storage/WriteFailureBanner';

import { type ComputerEntry, listComputers } from './computerList';
import { ComputerRow, type ConnectionState } from './ComputerRow';
import { ConnectFailureBanner } from './ConnectFailureBanner';
import { NetworkBanner } from './NetworkBanner';
import { useConnect } from './useConnect';
import { useDiscovery } from './useDiscovery';
import { Wordmark } from './Wordmark';

const isReconnectingAtom = atom((get) => {
  const session = get(sessionAtom);
  return session !== null && get(session.isReconnectingAtom);
});

function openManualConnection(): void {
  router.navigate(PATHS.manualConnection);
}

export function ConnectScreen(): ReactElement {
  const discovery = useDiscovery();
  const entries = listComputers(useAtomValue(computersAtom), discovery.plugins);
  const session = useAtomValue(sessionAtom);
  const isReconnecting = useAtomValue(isReconnectingAtom);
  const lostConnection = useAtomValue(lostConnectionAtom);
  const { pendingRequest, failedAttempt, setFailedAttempt, connect, openPairing } =
    useConnect('tab');
  const shownFailure = failedAttempt ?? lostConnection;
  const hasFoundNothing = entries.length === 0 && discovery.status === 'listening';
  const columnStyle = useColumnStyle();
  const listRef = useRef<FlatList<ComputerEntry>>(null);

  useEffect(() => {
    if (shownFailure) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [shownFailure]);

  function getConnection(entry: ComputerEntry): ConnectionState | null {
    if (pendingRequest?.pluginKey === entry.pluginKey) {
      return 'connecting';
    }
    if (session?.computer.id === entry.computerId) {
      return isReconnecting ? 'reconnecting' : 'connected';
    }
    return null;
  }

  function openComputer(entry: ComputerEntry): void {
    const { address, pluginKey, outdatedHello } = entry;
    if (getConnection(entry) === 'connected') {
      router.navigate(PATHS.camera);
    } else if (outdatedHello) {
      setFailedAttempt({ address, failure: { status: 'outdated', hello: outdatedHello } });
    } else if (entry.computerId === null) {
      openPairing(entry.name, address);
    } else {
      void connect({ address, pluginKey });
      if (!entry.isOnline) {
        // Its address may have changed, and without broadcast only a new subnet sweep finds it.
        discovery.retry();
      }
    }
  }

  function renderEmptyState(): ReactElement | null {
    if (hasFoundNothing) {
      return (
        <EmptyState
          icon="desktop-outline"
          message="No computers found. Start the plugin and join the same Wi-Fi or hotspot"
        >
          <Button label="Retry" variant="primary" onPress={discovery.retry} />
          <Button label="Manual connection" onPress={openManualConnection} />
        </EmptyState>
      );
    }
    return discovery.status === 'searching' ? (
      <EmptyState
        icon="desktop-outline"
        message="Start the Dollyhand plugin on your computer. It will show up here."
      >
        <Spinner label="Searching" />
      </EmptyState>
    ) : null;
  }

  return (
    <ScreenFrame title="Connect" headerAccessory={<Wordmark />}>
      <FlatList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.pluginKey}
        contentContainerStyle={columnStyle}
        ListHeaderComponent={
          <View style={styles.banners}>
            <NetworkBanner isDiscoveryBlocked={discovery.status === 'blocked'} />
            <WriteFailureBanner />
            {shownFailure && <ConnectFailureBanner {...shownFailure} onPairAgain={openPairing} />}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCell index={index} count={entries.length}>
            <ComputerRow
              entry={item}
              connection={getConnection(item)}
              onPress={() => openComputer(item)}
            />
          </ListCell>
        )}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          hasFoundNothing ? null : (
            <Button
              label="Manual connection"
              icon="keypad-outline"
              onPress={openManualConnection}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.md, marginBottom: space.lg },
  footer: { marginTop: space.lg },
});
