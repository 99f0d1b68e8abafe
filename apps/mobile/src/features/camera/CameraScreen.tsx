import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { ViewfinderContext } from '@shared/theme';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { Screen } from '@shared/ui/Screen';
import { sessionAtom } from '@shell/connection/activeSession';
import { PATHS } from '@shell/navigation/paths';

import { ActiveSessionContext } from './sessionContext';
import { TakeOutcomeToast } from './TakeOutcomeToast';
import { Viewfinder } from './Viewfinder';

export function CameraScreen(): ReactElement {
  const session = useAtomValue(sessionAtom);
  return (
    <ViewfinderContext value>
      {session ? (
        <ActiveSessionContext key={session.id} value={session}>
          <Viewfinder />
        </ActiveSessionContext>
      ) : (
        <Screen>
          <EmptyState
            icon="videocam-outline"
            title="Not connected"
            message="Connect to a computer to look through its camera."
          >
            <Button
              label="Find a computer"
              variant="primary"
              onPress={() => router.navigate(PATHS.connect)}
            />
          </EmptyState>
        </Screen>
      )}
      <TakeOutcomeToast />
    </ViewfinderContext>
  );
}
