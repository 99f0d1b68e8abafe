import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { flushWritesAtom, hasWriteFailedAtom } from '@shell/state/store';

export function WriteFailureBanner(): ReactElement | null {
  const hasWriteFailed = useAtomValue(hasWriteFailedAtom);
  const flushWrites = useSetAtom(flushWritesAtom);
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <Banner
      icon="warning"
      title="Couldn't save to this phone"
      detail="Free some storage and keep Dollyhand open. It keeps trying."
      action={<Button label="Save now" onPress={() => void flushWrites()} />}
    />
  );
}
