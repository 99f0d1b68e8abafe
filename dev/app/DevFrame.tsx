import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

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
      <>
        {Platform.OS === 'web' && <HintBar />}
        {children}
        {activeAd && <AdCountdown onFinish={activeAd.finish} />}
      </>
    );
  };
}
