import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@shared/ui/ThemedText';

import { useSession } from './sessionContext';

/** Above centre, because in portrait there are more controls under the picture than over it. */
const PICTURE_POSITION = { top: '36%', left: '50%' } as const;

/** A leaf: a new frame renders nothing else. */
export const Preview = memo(function Preview(): ReactElement | null {
  const { preview, camera } = useSession();
  const hasNoCameras = useAtomValue(camera.hasNoCamerasAtom);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => preview.subscribe(setUri), [preview]);

  if (hasNoCameras) {
    return null;
  }
  if (uri === null) {
    return (
      <View style={styles.placeholder}>
        <ThemedText variant="detail" color="muted">
          Waiting for the picture…
        </ThemedText>
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel="Live preview"
      source={{ uri }}
      contentFit="contain"
      contentPosition={PICTURE_POSITION}
      cachePolicy="none"
      onDisplay={() => preview.acknowledgeFrame()}
      onError={() => preview.acknowledgeFrame()}
      style={styles.image}
    />
  );
});

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
