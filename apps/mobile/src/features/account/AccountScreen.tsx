import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { ListRow, ListSection } from '@shared/ui/List';
import { Screen } from '@shared/ui/Screen';
import { PATHS } from '@shell/navigation/paths';
import { walletAtom } from '@shell/state/document';
import { WriteFailureBanner } from '@shell/storage/WriteFailureBanner';

import { CreditSection } from './CreditSection';
import { DeleteDataSection } from './DeleteDataSection';
import { ProSection } from './ProSection';
import { SeatSection } from './SeatSection';

export function AccountScreen(): ReactElement {
  const { proActive } = useAtomValue(walletAtom);
  return (
    <Screen title="Account">
      <WriteFailureBanner />
      <CreditSection />
      <ProSection />
      {proActive && <SeatSection />}
      <ListSection title={`Dollyhand ${Constants.expoConfig?.version ?? ''}`}>
        <ListRow
          title="Help"
          icon="help-circle-outline"
          onPress={() => router.navigate(PATHS.help)}
        />
      </ListSection>
      <DeleteDataSection />
    </Screen>
  );
}
