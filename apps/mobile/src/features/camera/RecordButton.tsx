import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View, type ViewKeyEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { cornerRadius, darkTheme } from '@shared/theme';
import { useLatest } from '@shared/useLatest';
import { PATHS } from '@shell/navigation/paths';

import { getActivationProps } from './activationProps';
import { isCreditNoticeDismissedAtom } from './creditNoticeState';
import { useSession } from './sessionContext';

export const RECORD_BUTTON_SIZE = 72;

const DOT_SIZE = 56;
const TRANSITION = { duration: 140 };

/** Records while a finger or Space is held. Enter and screen readers cannot hold, so they toggle. */
export function RecordButton(): ReactElement {
  const session = useSession();
  const isRecording = useAtomValue(session.recorder.phaseAtom) === 'recording';
  const isReady = useAtomValue(session.isReadyToRecordAtom);
  const hasSufficientCredit = useAtomValue(session.entitlement.hasSufficientCreditAtom);
  const needsSeatChoice = useAtomValue(session.entitlement.needsSeatChoiceAtom);
  const setIsCreditNoticeDismissed = useSetAtom(isCreditNoticeDismissedAtom);
  const isEnabled = isRecording || (isReady && (hasSufficientCredit || needsSeatChoice));

  function releaseButton(): void {
    session.stopTake();
    setIsCreditNoticeDismissed(false);
    if (isReady && needsSeatChoice) {
      router.navigate(PATHS.seatChoice);
    }
  }

  function toggleTake(): void {
    if (isRecording || needsSeatChoice) {
      releaseButton();
    } else {
      session.startTake();
    }
  }

  function handleKeyDown(event: ViewKeyEvent): void {
    const { key, repeat } = event.nativeEvent;
    if (key === ' ') {
      event.preventDefault();
      if (!repeat) {
        session.startTake();
      }
    }
  }

  function handleKeyUp(event: ViewKeyEvent): void {
    if (event.nativeEvent.key === ' ') {
      event.preventDefault();
      releaseButton();
    }
  }

  const latestRelease = useLatest(releaseButton);
  // A pan lasts until the finger lifts or the touch is cancelled, however far the thumb slides.
  const holdGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(() => session.startTake())
        .onFinalize(() => latestRelease.current()),
    [session, latestRelease],
  );

  const dotStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? 14 : DOT_SIZE / 2, TRANSITION),
    transform: [{ scale: withTiming(isRecording ? 0.56 : 1, TRANSITION) }],
  }));

  return (
    <View
      {...getActivationProps(toggleTake)}
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Record'}
      aria-disabled={!isEnabled}
      accessibilityHint="Activate to start a take, and again to stop it."
      onKeyDown={handleKeyDown}
      onKeyUp={handleKeyUp}
      style={styles.button}
    >
      <GestureDetector gesture={holdGesture}>
        <View collapsable={false} style={[styles.ring, !isEnabled && styles.disabledRing]}>
          <Animated.View style={[styles.dot, !isEnabled && styles.disabledDot, dotStyle]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const { colors } = darkTheme;

const styles = StyleSheet.create({
  button: { borderRadius: cornerRadius.round },
  ring: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.round,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.capsule,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, backgroundColor: colors.record },
  disabledRing: { borderColor: colors.outline },
  disabledDot: { backgroundColor: colors.separator },
});
