import type { ReactElement } from 'react';

import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { Screen } from '@shared/ui/Screen';

import { navigateToTab, PATHS } from './paths';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="Page not found"
        message="This link doesn't lead anywhere in Dollyhand."
      >
        <Button
          label="Go to Connect"
          variant="primary"
          onPress={() => navigateToTab(PATHS.connect)}
        />
      </EmptyState>
    </Screen>
  );
}
