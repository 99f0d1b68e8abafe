import type { ReactElement } from 'react';

import type { Address } from '@link/transport';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';

import { describeConnectFailure } from './failureMessages';
import type { FailedAttempt } from './useConnect';

interface ConnectFailureBannerProps extends FailedAttempt {
  onPairAgain: (name: string, address: Address) => void;
}

export function ConnectFailureBanner({
  failure,
  address,
  onPairAgain,
}: ConnectFailureBannerProps): ReactElement {
  const canPairAgain = failure.status === 'tokenRejected' || failure.status === 'invalidProof';
  return (
    <Banner
      {...describeConnectFailure(failure, address)}
      action={
        canPairAgain && (
          <Button
            label="Pair again"
            variant="primary"
            onPress={() => onPairAgain(failure.hello.name, address)}
          />
        )
      }
    />
  );
}
