import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { Screen } from '@shared/ui/Screen';
import { ThemedText } from '@shared/ui/ThemedText';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your computers, takes and credit are safe."
      >
        <Button label="Try again" variant="primary" onPress={() => void retry()} />
      </EmptyState>
      <ThemedText selectable variant="readout" color="muted">
        {error.message}
      </ThemedText>
    </Screen>
  );
}
