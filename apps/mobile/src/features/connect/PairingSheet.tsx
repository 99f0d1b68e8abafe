import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Dimensions, Keyboard, type TextInput } from 'react-native';

import { Sheet } from '@shared/ui/Sheet';
import { StatusText } from '@shared/ui/StatusText';
import { ThemedText } from '@shared/ui/ThemedText';
import { navigateBack, PATHS } from '@shell/navigation/paths';

import { CodeField } from './CodeField';
import { formatAddress } from './computerList';
import { ConnectFailureBanner } from './ConnectFailureBanner';
import { CODE_LENGTH, extractDigits, parseAddress } from './inputParsing';
import { useConnect } from './useConnect';

/** In landscape the keyboard covers everything under the code field. */
function dismissKeyboardInLandscape(): void {
  const { width, height } = Dimensions.get('window');
  if (Keyboard.isVisible() && width > height) {
    Keyboard.dismiss();
  }
}

/** Holds no socket while it waits: each code opens its own, so the sheet never goes stale. */
export function PairingSheet(): ReactElement {
  const { name, ip, port } = useLocalSearchParams();
  const address = parseAddress(String(ip), String(port));
  const { pendingRequest, failedAttempt, connect, openPairing } = useConnect('sheet');
  const codeInputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [hasTooManyDigits, setHasTooManyDigits] = useState(false);

  useEffect(() => {
    if (failedAttempt || hasTooManyDigits) {
      dismissKeyboardInLandscape();
    }
  }, [failedAttempt, hasTooManyDigits]);

  if ('errors' in address) {
    return <Redirect href={PATHS.manualConnection} />;
  }

  const handleTextChange = async (text: string): Promise<void> => {
    if (pendingRequest) {
      return;
    }
    const digits = extractDigits(text);
    setHasTooManyDigits(digits.length > CODE_LENGTH);
    setCode(digits.length > CODE_LENGTH ? '' : digits);
    if (digits.length === CODE_LENGTH) {
      await connect({ address, code: digits });
      setCode('');
    }
  };

  return (
    <Sheet
      title={`Pair with ${String(name || address.ip)}`}
      initialFocusRef={codeInputRef}
      onClose={navigateBack}
    >
      <CodeField
        ref={codeInputRef}
        code={code}
        onChangeText={(text) => void handleTextChange(text)}
      />
      {hasTooManyDigits && <StatusText isError message="The code has exactly 4 digits." />}
      {failedAttempt && <ConnectFailureBanner {...failedAttempt} onPairAgain={openPairing} />}
      <ThemedText variant="detail" color="muted">
        {pendingRequest
          ? 'Checking the code with '
          : 'Enter the 4-digit code from the plugin panel on '}
        <ThemedText variant="readout" color="muted">
          {formatAddress(address)}
        </ThemedText>
      </ThemedText>
    </Sheet>
  );
}
