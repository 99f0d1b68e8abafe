import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View, type ViewKeyEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { cornerRadius, createStyleHook, DISABLED_OPACITY, MIN_TARGET_SIZE } from '@shared/theme';
import { useLatest } from '@shared/useLatest';

import type { SliderScale } from './sliderScale';

const THUMB_SIZE = 20;
/** A drag that first covers this distance vertically is left to the enclosing scroll view. */
const DRAG_THRESHOLD = 6;
const KEY_DIRECTIONS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  scale: SliderScale;
  disabled?: boolean;
  onChange: (value: number) => void;
}

/** A drag moves the value from where it is, so a zoom pull starts without a jump. A tap sets it. */
export function Slider({
  label,
  value,
  valueText,
  scale,
  disabled = false,
  onChange,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const thumbScale = useSharedValue(1);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ scale: thumbScale.get() }] }));
  const fraction = scale.toFraction(value);

  function changeValue(nextValue: number): void {
    if (!disabled && nextValue !== value) {
      onChange(nextValue);
    }
  }

  function handleKeyDown(event: ViewKeyEvent): void {
    const direction = KEY_DIRECTIONS[event.nativeEvent.key];
    if (direction) {
      event.preventDefault();
      changeValue(scale.stepValue(value, direction));
    }
  }

  const latest = useLatest({ fraction, scale, changeValue });
  const dragStartFraction = useRef(0);
  const gesture = useMemo(() => {
    function moveTo(nextFraction: number): void {
      latest.current.changeValue(latest.current.scale.toValue(nextFraction));
    }
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => {
        dragStartFraction.current = latest.current.fraction;
        thumbScale.set(withTiming(1.3));
      })
      .onUpdate(({ translationX }) => moveTo(dragStartFraction.current + translationX / trackWidth))
      .onFinalize(() => thumbScale.set(withTiming(1)));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => moveTo((x - THUMB_SIZE / 2) / trackWidth));
    return Gesture.Race(drag, tap);
  }, [latest, thumbScale, trackWidth]);

  return (
    <View
      accessible
      // iOS maps role="slider" to no trait, so VoiceOver could not adjust the value.
      accessibilityRole="adjustable"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-disabled={disabled}
      // Android accepts only integers here; aria-valuetext carries the exact value.
      aria-valuemin={Math.floor(scale.minimum)}
      aria-valuemax={Math.ceil(scale.maximum)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(scale.stepValue(value, nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={handleKeyDown}
      onLayout={({ nativeEvent }) =>
        setTrackWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))
      }
      style={disabled && styles.disabled}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.touchArea}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disabled: { opacity: DISABLED_OPACITY },
  touchArea: {
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: cornerRadius.round,
    backgroundColor: colors.thumb,
  },
}));
