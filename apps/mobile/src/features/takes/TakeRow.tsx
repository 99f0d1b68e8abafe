import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';

import { formatDuration } from '@shared/format';
import type { IconName } from '@shared/ui/Icon';
import { IconButton } from '@shared/ui/IconButton';
import { ListRow } from '@shared/ui/List';
import { ThemedText } from '@shared/ui/ThemedText';
import type { Take } from '@shell/document/schema';

const STATUS_ICONS: Record<Take['status'], IconName> = {
  recording: 'hourglass-outline',
  committed: 'checkmark-circle',
  failed: 'close-circle-outline',
};

interface TakeRowProps {
  take: Take;
  onDelete: (takeId: string) => void;
}

function describeStatus({ status, nameInHost }: Take): string {
  if (status === 'committed') {
    return nameInHost ? `Saved as ${nameInHost}` : 'Saved';
  }
  return status === 'failed' ? 'Failed · No credit used' : 'Saving…';
}

export const TakeRow = memo(function TakeRow({ take, onDelete }: TakeRowProps): ReactElement {
  const dateText = format(take.createdAt, 'PP, p');
  return (
    <ListRow
      title={take.cameraName}
      detail={describeStatus(take)}
      icon={STATUS_ICONS[take.status]}
      iconColor={take.status === 'committed' ? 'accent' : 'muted'}
      accessory={
        <IconButton
          label={`Delete take on ${take.cameraName} from ${dateText}`}
          icon="trash-outline"
          color="muted"
          // The record of an unconfirmed take is what its charge applies to.
          disabled={take.status === 'recording'}
          onPress={() => onDelete(take.id)}
        />
      }
    >
      <ThemedText variant="readout">
        {formatDuration(take.durationSec)} from frame {take.startFrame}
      </ThemedText>
      <ThemedText variant="detail" color="muted">
        {dateText}
      </ThemedText>
    </ListRow>
  );
});
