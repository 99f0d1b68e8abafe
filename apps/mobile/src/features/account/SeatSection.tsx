import { format } from 'date-fns/format';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { Button } from '@shared/ui/Button';
import { ListRow, ListSection } from '@shared/ui/List';
import { getDisplayName } from '@shell/document/computers';
import type { ProSeat } from '@shell/document/schema';
import { MAX_PRO_SEATS, removeSeat } from '@shell/document/seats';
import { computersAtom, seatsAtom, updateDocumentAtom } from '@shell/state/document';

export function SeatSection({ onRemoved }: { onRemoved?: () => void }): ReactElement {
  const seats = useAtomValue(seatsAtom);
  const computers = useAtomValue(computersAtom);
  const updateDocument = useSetAtom(updateDocumentAtom);

  function getSeatName(seat: ProSeat): string {
    const computer = computers.find(({ id }) => id === seat.computerId);
    return computer ? getDisplayName(computer) : seat.name;
  }

  function handleRemove(seat: ProSeat): void {
    updateDocument((document) => removeSeat(document, seat.fingerprint));
    onRemoved?.();
  }

  return (
    <ListSection title={`Pro computers · ${seats.length} of ${MAX_PRO_SEATS}`}>
      {seats.map((seat) => (
        <ListRow
          key={seat.fingerprint}
          title={getSeatName(seat)}
          detail={`Since ${format(seat.registeredAt, 'PP')}`}
          accessory={
            <Button
              label="Remove"
              accessibilityLabel={`Remove ${getSeatName(seat)}`}
              variant="destructive"
              onPress={() => handleRemove(seat)}
            />
          }
        />
      ))}
      {seats.length === 0 && (
        <ListRow title="None yet" detail="A computer is added the first time you record on it." />
      )}
    </ListSection>
  );
}
