import { type ReactElement, useEffect, useState } from 'react';
import { Modal, View } from 'react-native';

import { createStyleHook, space } from '@shared/theme';
import { Button } from '@shared/ui/Button';
import { ThemedText } from '@shared/ui/ThemedText';

const AD_DURATION_SEC = 3;

export function AdCountdown({
  onFinish,
}: {
  onFinish: (isComplete: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  const [remainingSec, setRemainingSec] = useState(AD_DURATION_SEC);

  useEffect(() => {
    const timer = setTimeout(
      () => (remainingSec > 1 ? setRemainingSec(remainingSec - 1) : onFinish(true)),
      1000,
    );
    return () => clearTimeout(timer);
  }, [remainingSec, onFinish]);

  return (
    <Modal
      aria-label="Practice ad"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onFinish(false)}
    >
      <View style={styles.ad}>
        <ThemedText role="heading" variant="title">
          Practice ad
        </ThemedText>
        <ThemedText role="timer" variant="figure" color="accent">
          {remainingSec}
        </ThemedText>
        <ThemedText color="muted">Watch to the end to earn the credit.</ThemedText>
        <Button label="Close ad" icon="close" onPress={() => onFinish(false)} />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  ad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    backgroundColor: colors.background,
  },
}));
