import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@shared/ui/IconButton';
import { ListRow } from '@shared/ui/List';
import { Spinner } from '@shared/ui/Spinner';
import { ThemedText } from '@shared/ui/ThemedText';
import { getComputerPath } from '@shell/navigation/paths';

import type { ComputerEntry } from './computerList';

const CONNECTION_LABELS = {
  connecting: 'Connecting…',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
};

export type ConnectionState = keyof typeof CONNECTION_LABELS;

interface ComputerRowProps {
  entry: ComputerEntry;
  connection: ConnectionState | null;
  onPress: () => void;
}

function describeStatus(entry: ComputerEntry): string {
  if (entry.outdatedHello) {
    return 'Update plugin';
  }
  if (entry.computerId === null) {
    return 'Not paired · Tap to pair';
  }
  return entry.isOnline ? 'Paired' : 'Paired · Offline';
}

export function ComputerRow({ entry, connection, onPress }: ComputerRowProps): ReactElement {
  const { computerId } = entry;
  const isGreyed = !entry.isOnline && connection !== 'connected';
  const openOptions = computerId ? () => router.navigate(getComputerPath(computerId)) : undefined;
  const optionsButton = openOptions && (
    <IconButton
      label={`Options for ${entry.name}`}
      icon="ellipsis-horizontal"
      color="muted"
      onPress={openOptions}
    />
  );
  return (
    <ListRow
      title={entry.name}
      titleColor={isGreyed ? 'muted' : 'text'}
      detail={entry.platform}
      icon={connection === 'connected' ? 'desktop' : 'desktop-outline'}
      iconColor={isGreyed ? 'outline' : 'accent'}
      accessory={connection === 'connecting' ? <Spinner label="Connecting" /> : optionsButton}
      onPress={onPress}
      onLongPress={openOptions}
    >
      <ThemedText
        variant={isGreyed ? 'detail' : 'detailStrong'}
        color={isGreyed ? 'muted' : 'accent'}
      >
        {connection ? CONNECTION_LABELS[connection] : describeStatus(entry)}
      </ThemedText>
    </ListRow>
  );
}
