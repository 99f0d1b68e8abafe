import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkTheme, space } from '@shared/theme';
import { Slider, type SliderProps } from '@shared/ui/Slider';
import { createIntegerScale, createLogarithmicScale } from '@shared/ui/sliderScale';
import { SwitchRow } from '@shared/ui/SwitchRow';
import { ThemedText } from '@shared/ui/ThemedText';

import { useSession } from './sessionContext';

const FOCAL_SCALE = createLogarithmicScale(10, 300);
const APERTURE_SCALE = createLogarithmicScale(1.2, 22);
const FOCUS_SCALE = createLogarithmicScale(0.1, 100);
const SMOOTHING_SCALE = createIntegerScale(0, 100, 5);
const POSITION_SCALE = createLogarithmicScale(0.1, 10);

const LOCKS = [
  { setting: 'levelHorizon', label: 'Level horizon', detail: 'Removes roll' },
  { setting: 'lockX', label: 'Lock X', detail: 'Tilt and sideways' },
  { setting: 'lockY', label: 'Lock Y', detail: 'Pan and height' },
  { setting: 'lockZ', label: 'Lock Z', detail: 'Roll and forward' },
] as const;

function formatValue(value: number): string {
  return String(Number(value.toPrecision(3)));
}

function LabelledSlider(props: SliderProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.sliderHeader}>
        <ThemedText variant="detailStrong" color={props.disabled ? 'muted' : 'text'}>
          {props.label}
        </ThemedText>
        <ThemedText variant="readout" color={props.disabled ? 'muted' : 'accent'}>
          {props.valueText}
        </ThemedText>
      </View>
      <Slider {...props} />
    </View>
  );
}

export function LensControls(): ReactElement {
  const { controls, camera } = useSession();
  const settings = useAtomValue(controls.settingsAtom);
  const isDrivable = useAtomValue(camera.isDrivableAtom);
  const hasDof = useAtomValue(camera.selectedCameraAtom)?.hasDof ?? false;
  const isDofEditable = isDrivable && hasDof && settings.dofOn;
  return (
    <>
      <LabelledSlider
        label="Focal length"
        value={settings.focalMm}
        valueText={`${formatValue(settings.focalMm)} mm`}
        scale={FOCAL_SCALE}
        disabled={!isDrivable}
        onChange={(focalMm) => controls.changeLens({ focalMm })}
      />
      <SwitchRow
        label="Depth of field"
        detail={hasDof ? undefined : 'Not on this camera'}
        value={settings.dofOn}
        disabled={!isDrivable || !hasDof}
        onChange={(dofOn) => controls.changeLens({ dofOn })}
      />
      <LabelledSlider
        label="Focus distance"
        value={settings.focusM}
        valueText={`${formatValue(settings.focusM)} m`}
        scale={FOCUS_SCALE}
        disabled={!isDofEditable}
        onChange={(focusM) => controls.changeLens({ focusM })}
      />
      <LabelledSlider
        label="Aperture"
        value={settings.aperture}
        valueText={`f/${formatValue(settings.aperture)}`}
        scale={APERTURE_SCALE}
        disabled={!isDofEditable}
        onChange={(aperture) => controls.changeLens({ aperture })}
      />
    </>
  );
}

export function MotionControls(): ReactElement {
  const { controls } = useSession();
  const settings = useAtomValue(controls.settingsAtom);
  return (
    <View style={styles.motionControls}>
      <LabelledSlider
        label="Smoothing"
        value={settings.smoothing}
        valueText={`${settings.smoothing}%`}
        scale={SMOOTHING_SCALE}
        onChange={(smoothing) => controls.changeMotionSettings({ smoothing })}
      />
      <LabelledSlider
        label="Position scale"
        value={settings.posScale}
        valueText={`${formatValue(settings.posScale)}×`}
        scale={POSITION_SCALE}
        onChange={(posScale) => controls.changeMotionSettings({ posScale })}
      />
      {LOCKS.map(({ setting, label, detail }) => (
        <SwitchRow
          key={setting}
          label={label}
          detail={detail}
          value={settings[setting]}
          onChange={(value) => controls.changeMotionSettings({ [setting]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sliderHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: space.sm,
    marginBottom: -space.xs,
  },
  motionControls: {
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: darkTheme.colors.outline,
  },
});
