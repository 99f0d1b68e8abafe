import { atom, useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, type TextInput, View } from 'react-native';

import { DEFAULT_PORT } from '@link/limits';
import type { Address } from '@link/transport';
import { space } from '@shared/theme';
import { Button } from '@shared/ui/Button';
import { Sheet } from '@shared/ui/Sheet';
import { TextField } from '@shared/ui/TextField';
import { ThemedText } from '@shared/ui/ThemedText';
import { navigateBack } from '@shell/navigation/paths';
import { servicesAtom } from '@shell/state/store';

import { ConnectFailureBanner } from './ConnectFailureBanner';
import { type AddressErrors, parseAddress } from './inputParsing';
import { useConnect } from './useConnect';

/** An atom, so that typed text survives a sheet closed by accident. */
const draftAtom = atom({ ip: '', port: String(DEFAULT_PORT) });

export function ManualConnectionSheet(): ReactElement {
  const ipInputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useAtom(draftAtom);
  const [errors, setErrors] = useState<AddressErrors>({});
  const { openSystemSettings } = useAtomValue(servicesAtom);
  const { pendingRequest, failedAttempt, connect, openPairing } = useConnect('sheet');
  // On iOS a denied local-network permission blocks TCP too, and looks like no answer.
  const mayLackPermission =
    Platform.OS === 'ios' && failedAttempt?.failure.status === 'unreachable';

  function changeField(field: keyof Address, text: string): void {
    setDraft({ ...draft, [field]: text });
    setErrors({ ...errors, [field]: undefined });
  }

  function submitAddress(): void {
    const address = parseAddress(draft.ip, draft.port);
    if ('errors' in address) {
      return setErrors(address.errors);
    }
    Keyboard.dismiss();
    setErrors({});
    setDraft({ ip: address.ip, port: String(address.port) });
    void connect({ address });
  }

  return (
    <Sheet title="Manual connection" initialFocusRef={ipInputRef} onClose={navigateBack}>
      <View style={styles.fields}>
        <View style={styles.ipField}>
          <TextField
            label="IP address"
            ref={ipInputRef}
            inputMode="decimal"
            placeholder="192.168.1.5"
            value={draft.ip}
            error={errors.ip}
            onChangeText={(text) => changeField('ip', text)}
            onSubmitEditing={submitAddress}
          />
        </View>
        <View style={styles.portField}>
          <TextField
            label="Port"
            inputMode="numeric"
            placeholder={String(DEFAULT_PORT)}
            value={draft.port}
            error={errors.port}
            onChangeText={(text) => changeField('port', text)}
            onSubmitEditing={submitAddress}
          />
        </View>
      </View>
      {failedAttempt ? (
        <ConnectFailureBanner {...failedAttempt} onPairAgain={openPairing} />
      ) : (
        <ThemedText variant="detail" color="muted">
          The plugin panel on your computer shows both.
        </ThemedText>
      )}
      <Button
        label={pendingRequest ? 'Connecting…' : 'Connect'}
        variant="primary"
        disabled={pendingRequest !== null}
        onPress={submitAddress}
      />
      {mayLackPermission && (
        <Button label="Check Local Network in Settings" onPress={openSystemSettings} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md },
  ipField: { flex: 5 },
  portField: { flex: 3 },
});
