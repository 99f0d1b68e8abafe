import { useAtomValue } from 'jotai';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, Pressable, StyleSheet, type View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SceneCamera } from '@link/messages';
import {
  cornerRadius,
  darkTheme,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  space,
} from '@shared/theme';
import { Capsule } from '@shared/ui/Capsule';
import { Icon } from '@shared/ui/Icon';
import { ModalOverlay } from '@shared/ui/ModalOverlay';
import { ThemedText } from '@shared/ui/ThemedText';

import { useSession } from './sessionContext';

/** Fixed, so that a list of 1,000 opens at the selected camera without measuring the rest. */
const OPTION_HEIGHT = 52;
const OPTIONS_ABOVE_SELECTION = 2;

interface CameraOptionProps {
  camera: SceneCamera;
  isSelected: boolean;
  onPress: () => void;
}

function CameraOption({ camera, isSelected, onPress }: CameraOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={camera.problem ? `${camera.name}. ${camera.problem}` : camera.name}
      onPress={onPress}
      style={({ pressed }) => [styles.row, styles.option, pressed && styles.pressed]}
    >
      <ThemedText
        variant={isSelected ? 'detailStrong' : 'detail'}
        color={camera.problem ? 'muted' : 'text'}
        numberOfLines={2}
        style={styles.optionName}
      >
        {camera.name}
      </ThemedText>
      {camera.problem !== null && <Icon name="warning-outline" size={18} color="muted" />}
      {isSelected && <Icon name="checkmark" size={18} color="accent" />}
    </Pressable>
  );
}

export function CameraSelector(): ReactElement {
  const session = useSession();
  const cameras = useAtomValue(session.camera.sceneAtom)?.cameras ?? [];
  const selectedCamera = useAtomValue(session.camera.selectedCameraAtom);
  const isDisabled = useAtomValue(session.isBusyAtom) || cameras.length === 0;
  const insets = useSafeAreaInsets();
  const buttonRef = useRef<View>(null);
  const listRef = useRef<FlatList<SceneCamera>>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [menuOffset, setMenuOffset] = useState<ViewStyle>();
  const name = selectedCamera?.name ?? 'No camera';
  const selectedIndex = cameras.findIndex((camera) => camera === selectedCamera);

  function openMenu(): void {
    buttonRef.current?.measure((_x, _y, _width, height, pageX, pageY) =>
      setMenuOffset({
        paddingLeft: pageX - insets.left,
        paddingTop: pageY + height + space.xs - insets.top,
      }),
    );
    setIsOpen(true);
  }

  // Not initialScrollIndex: in a list too short to scroll, the rows before it are never rendered.
  function scrollToSelection(): void {
    const offset = Math.max(0, selectedIndex - OPTIONS_ABOVE_SELECTION) * OPTION_HEIGHT;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function selectCamera(camera: SceneCamera): void {
    setIsOpen(false);
    session.camera.switchCamera(camera.id);
  }

  return (
    <Capsule style={styles.capsule}>
      <Pressable
        ref={buttonRef}
        role="button"
        aria-label={`Camera: ${name}`}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={openMenu}
        style={({ pressed }) => [
          styles.row,
          pressed && styles.pressed,
          isDisabled && styles.disabled,
        ]}
      >
        <Icon name="videocam" size={16} color="accent" />
        <ThemedText variant="detailStrong" numberOfLines={1} style={styles.selectedName}>
          {name}
        </ThemedText>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
      {isOpen && (
        <ModalOverlay
          label="Scene cameras"
          style={[styles.overlay, menuOffset]}
          onClose={() => setIsOpen(false)}
        >
          <FlatList
            ref={listRef}
            role="radiogroup"
            aria-label="Cameras"
            data={cameras}
            style={styles.menu}
            windowSize={5}
            onLayout={scrollToSelection}
            getItemLayout={(_, index) => ({
              index,
              length: OPTION_HEIGHT,
              offset: index * OPTION_HEIGHT,
            })}
            renderItem={({ item }) => (
              <CameraOption
                camera={item}
                isSelected={item === selectedCamera}
                onPress={() => selectCamera(item)}
              />
            )}
          />
        </ModalOverlay>
      )}
    </Capsule>
  );
}

const styles = StyleSheet.create({
  capsule: { flexShrink: 1, maxWidth: 320 },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  selectedName: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  overlay: { padding: space.sm, paddingTop: MIN_TARGET_SIZE + space.md },
  menu: {
    flexGrow: 0,
    maxWidth: 320,
    maxHeight: 8.5 * OPTION_HEIGHT,
    borderRadius: cornerRadius.group,
    borderWidth: 1,
    borderColor: darkTheme.colors.separator,
    backgroundColor: darkTheme.colors.surface,
  },
  option: { height: OPTION_HEIGHT },
  optionName: { flex: 1 },
});
