import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, MAX_CONTENT_WIDTH, space } from '@shared/theme';
import { PATHS } from '@shell/navigation/paths';

import { DRAWER_WIDTH, LensDrawer } from './LensDrawer';
import { Notices } from './Notices';
import { Preview } from './Preview';
import { RECORD_BUTTON_SIZE, RecordButton } from './RecordButton';
import { useSession } from './sessionContext';
import { StatusRow } from './StatusRow';
import { TimelineBar } from './TimelineBar';
import { TOOL_BUTTON_WIDTH, ToolButton } from './ToolButton';
import { useViewfinderLifecycle } from './useViewfinderLifecycle';

const PORTRAIT_DRAWER_HEIGHT_RATIO = 0.36;
const MIN_SINGLE_ROW_WIDTH = 660;
const MIN_DRAWER_AND_TIMELINE_WIDTH = 800;

/** The record button stays mounted in both layouts, so a screen rotation cannot end a take. */
export function Viewfinder(): ReactElement {
  const session = useSession();
  const { camera } = session;
  const isRecording = useAtomValue(session.recorder.phaseAtom) === 'recording';
  const isBusy = useAtomValue(session.isBusyAtom);
  const isLive = useAtomValue(camera.isLiveAtom);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const [statusRowHeight, setStatusRowHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const fitsTimelineBesideDrawer = isLandscape && width >= MIN_DRAWER_AND_TIMELINE_WIDTH;
  useViewfinderLifecycle(session, isRecording);

  const drawerHeight = height * PORTRAIT_DRAWER_HEIGHT_RATIO;
  const previewTop = insets.top + statusRowHeight + 2 * space.sm;
  const previewBesideDrawer = isLandscape
    ? {
        top: previewTop,
        left: insets.left + TOOL_BUTTON_WIDTH + DRAWER_WIDTH + 3 * space.sm,
        right: insets.right + RECORD_BUTTON_SIZE + 2 * space.sm,
      }
    : {
        top: previewTop,
        bottom: drawerHeight + RECORD_BUTTON_SIZE + 3 * space.sm,
      };
  const safeMargins = { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right };

  const lensButton = (
    <ToolButton
      label="Lens"
      icon="aperture-outline"
      isActive={isDrawerOpen}
      aria-expanded={isDrawerOpen}
      onPress={() => setIsDrawerOpen(!isDrawerOpen)}
    />
  );
  const takesButton = (
    <ToolButton
      label="Takes"
      icon="film-outline"
      disabled={isRecording}
      onPress={() => router.navigate(PATHS.takes)}
    />
  );

  return (
    <View style={styles.root}>
      <View style={[StyleSheet.absoluteFill, isDrawerOpen && previewBesideDrawer]}>
        <Preview />
      </View>
      <View style={[styles.overlay, safeMargins, isLandscape && styles.row]}>
        {isLandscape && (
          <View style={styles.rail}>
            {lensButton}
            {takesButton}
          </View>
        )}
        <View style={styles.main}>
          <StatusRow
            isCompact={width < MIN_SINGLE_ROW_WIDTH}
            onLayout={(event) => setStatusRowHeight(event.nativeEvent.layout.height)}
          />
          <View style={[styles.main, isLandscape && styles.reversedRow]}>
            <View style={styles.main}>
              <Notices />
              {(!isDrawerOpen || fitsTimelineBesideDrawer) && <TimelineBar />}
            </View>
            {isDrawerOpen && (
              <LensDrawer
                style={isLandscape ? { width: DRAWER_WIDTH } : { height: drawerHeight }}
                onClose={() => setIsDrawerOpen(false)}
              />
            )}
          </View>
        </View>
        <View style={isLandscape ? styles.rail : styles.bottomBar}>
          {!isLandscape && lensButton}
          <ToolButton
            label="Recenter"
            icon="locate-outline"
            disabled={isBusy}
            onPress={() => camera.recenter()}
          />
          <RecordButton />
          <ToolButton
            label="Live"
            role="switch"
            icon={isLive ? 'radio' : 'videocam-off-outline'}
            isActive={isLive}
            aria-checked={isLive}
            disabled={isBusy}
            onPress={() => (isLive ? camera.release() : camera.recenter())}
          />
          {!isLandscape && takesButton}
        </View>
      </View>
      {isRecording && (
        <View testID="recording-frame" style={[StyleSheet.absoluteFill, styles.recordingFrame]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
  overlay: { flex: 1, padding: space.sm, gap: space.sm },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  main: { flex: 1, gap: space.sm },
  rail: { alignItems: 'center', justifyContent: 'center', gap: space.lg },
  bottomBar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  recordingFrame: { borderWidth: 4, borderColor: darkTheme.colors.record, pointerEvents: 'none' },
});
