import { createToastHook } from '@gluestack-ui/toast';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, ViewfinderContext } from '@shared/theme';
import { Banner, type BannerContent } from '@shared/ui/Banner';

const DURATION_MS = 4000;
const MAX_TOAST_WIDTH = 500;
// Room for the tab bar and the controls around the toast.
const LANDSCAPE_CLEARANCE = { bottom: 108, side: 96 };
const PORTRAIT_CLEARANCE = { bottom: 232, side: space.sm };

// The library passes animation props to this wrapper, and hides no toast without one.
function ToastContainer({ children }: { children: ReactNode }): ReactElement {
  return <View>{children}</View>;
}

function Toast(content: BannerContent): ReactElement {
  const { width, height } = useWindowDimensions();
  const clearance = width > height ? LANDSCAPE_CLEARANCE : PORTRAIT_CLEARANCE;
  const toastWidth = Math.min(MAX_TOAST_WIDTH, width - 2 * clearance.side);
  const { bottom } = useSafeAreaInsets();
  // The library applies the bottom inset on iOS only.
  const bottomInset = Platform.OS === 'ios' ? 0 : bottom;
  const layout = {
    width: toastWidth,
    left: -toastWidth / 2,
    bottom: clearance.bottom + bottomInset,
  };
  return (
    <ViewfinderContext value>
      <View style={[styles.toast, layout]}>
        <Banner {...content} />
      </View>
    </ViewfinderContext>
  );
}

const useToast = createToastHook(ToastContainer, ToastContainer);

/** Returns a function that replaces the current toast. Passing null only hides it. */
export function useViewfinderToast(): (content: BannerContent | null) => void {
  const toast = useToast();
  return (content) => {
    toast.closeAll();
    if (content) {
      toast.show({
        placement: 'bottom',
        duration: DURATION_MS,
        render: () => <Toast {...content} />,
      });
    }
  };
}

const styles = StyleSheet.create({
  // Out of the flow, so that the library's wrappers have no area and cannot block a control.
  toast: { position: 'absolute', pointerEvents: 'none' },
});
