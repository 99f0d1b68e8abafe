import { useBackHandler } from '@react-native-community/hooks';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { SlideInLeft } from 'react-native-reanimated';

import { cornerRadius, space } from '@shared/theme';
import { Capsule } from '@shared/ui/Capsule';

import { LensControls, MotionControls } from './DrawerControls';

export const DRAWER_WIDTH = 248;

interface LensDrawerProps {
  style: ViewStyle;
  onClose: () => void;
}

/** Not modal: record stays within reach, so one thumb can pull zoom or focus during a take. */
export function LensDrawer({ style, onClose }: LensDrawerProps): ReactElement {
  const isFocused = useIsFocused();
  useBackHandler(() => {
    if (isFocused) {
      onClose();
    }
    return isFocused;
  });

  return (
    <Animated.View entering={SlideInLeft.duration(200)} style={style}>
      <Capsule role="region" aria-label="Lens and motion" style={styles.drawer}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <LensControls />
          <MotionControls />
        </ScrollView>
      </Capsule>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, overflow: 'hidden', borderRadius: cornerRadius.sheet },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
