import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Scene } from '@link/messages';
import {
  DISABLED_OPACITY,
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  space,
} from '@shared/theme';
import { Capsule } from '@shared/ui/Capsule';
import { IconButton } from '@shared/ui/IconButton';
import { Slider } from '@shared/ui/Slider';
import { createIntegerScale } from '@shared/ui/sliderScale';
import { ThemedText } from '@shared/ui/ThemedText';

import { useSession } from './sessionContext';

/** Below this width the scrub bar gets a line of its own. */
const MIN_SINGLE_LINE_WIDTH = 420;

// The two leaves below are all that renders while the scene plays.
function ScrubBar({ scene, disabled }: { scene: Scene; disabled: boolean }): ReactElement {
  const { timeline } = useSession();
  const frame = useAtomValue(timeline.frameAtom);
  return (
    <Slider
      label="Frame"
      value={frame}
      valueText={`${frame} of ${scene.end}`}
      scale={createIntegerScale(scene.start, scene.end)}
      disabled={disabled}
      onChange={(value) => timeline.scrubTo(value)}
    />
  );
}

function FrameCounter({ endFrame }: { endFrame: number }): ReactElement {
  const frame = useAtomValue(useSession().timeline.frameAtom);
  // Padded with no-break spaces, so that the scrub bar keeps its width as digits are added.
  const frameText = String(frame).padStart(String(endFrame).length, '\u00a0');
  return (
    <ThemedText variant="readout" numberOfLines={1} style={styles.counter}>
      {frameText}/{endFrame}
    </ThemedText>
  );
}

export function TimelineBar(): ReactElement | null {
  const session = useSession();
  const { timeline } = session;
  const scene = useAtomValue(session.camera.sceneAtom);
  const isPlaying = useAtomValue(timeline.isPlayingAtom);
  const isBusy = useAtomValue(session.isBusyAtom);
  const canReview = useAtomValue(session.reviewableTakeAtom) !== null;
  const [isNarrow, setIsNarrow] = useState(false);

  if (!scene) {
    return null;
  }
  const scrubBar = <ScrubBar scene={scene} disabled={isBusy} />;
  return (
    <Capsule
      style={styles.bar}
      onLayout={(event) => setIsNarrow(event.nativeEvent.layout.width < MIN_SINGLE_LINE_WIDTH)}
    >
      {isNarrow && <View style={styles.scrubLine}>{scrubBar}</View>}
      <View style={styles.line}>
        <IconButton
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? 'pause' : 'play'}
          disabled={isBusy}
          onPress={() => timeline.setPlaying(!isPlaying)}
        />
        {canReview && (
          <Pressable
            role="button"
            disabled={isBusy}
            onPress={() => session.reviewLastTake()}
            style={({ pressed }) => [
              styles.review,
              pressed && styles.pressed,
              isBusy && styles.disabled,
            ]}
          >
            <ThemedText variant="detailStrong" color="accent">
              Review
            </ThemedText>
          </Pressable>
        )}
        <View style={styles.spacer}>{!isNarrow && scrubBar}</View>
        <IconButton
          label="Previous frame"
          icon="chevron-back"
          color="muted"
          disabled={isBusy}
          onPress={() => timeline.stepFrame(-1)}
        />
        <FrameCounter endFrame={scene.end} />
        <IconButton
          label="Next frame"
          icon="chevron-forward"
          color="muted"
          disabled={isBusy}
          onPress={() => timeline.stepFrame(1)}
        />
      </View>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  scrubLine: { paddingHorizontal: space.md },
  spacer: { flex: 1 },
  counter: { flexShrink: 1 },
  review: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: space.sm },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
