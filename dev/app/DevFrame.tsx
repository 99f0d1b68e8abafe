import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AdCountdown } from './AdCountdown';
import { HintBar } from './browser/HintBar';
import type { LocalAds } from './localAds';

/** Surrounds the app with the stand-ins' own views. */
export function createDevFrame(localAds: LocalAds): ComponentType<{ children: ReactNode }> {
  return function DevFrame({ children }) {
    const [activeAd, setActiveAd] = useState<{ finish: (isComplete: boolean) => void } | null>(
      null,
    );

    useEffect(() => {
      localAds.setPresenter(async () => {
        const isComplete = await new Promise<boolean>((finish) => setActiveAd({ finish }));
        setActiveAd(null);
        return isComplete;
      });
    }, []);

    return (
      <View style={styles.frame}>
        {Platform.OS === 'web' && <HintBar />}
        {children}
        {activeAd && <AdCountdown onFinish={activeAd.finish} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
