import { clamp } from '@shared/math';

const LOGARITHMIC_STEP_COUNT = 50;

/** Maps between a slider's value and its position, 0 to 1. Every result lies within the range. */
export interface SliderScale {
  minimum: number;
  maximum: number;
  toFraction(value: number): number;
  toValue(fraction: number): number;
  /** The neighbouring value for a key press or a screen reader's swipe. */
  stepValue(value: number, direction: 1 | -1): number;
}

export function createIntegerScale(minimum: number, maximum: number, stepSize = 1): SliderScale {
  const span = maximum - minimum;
  return {
    minimum,
    maximum,
    toFraction: (value) => (span > 0 ? clamp((value - minimum) / span, 0, 1) : 0),
    toValue: (fraction) => minimum + Math.round(clamp(fraction, 0, 1) * span),
    stepValue: (value, direction) => clamp(value + direction * stepSize, minimum, maximum),
  };
}

/** Equal distances are equal ratios. Three significant digits keep a zoom free of visible steps. */
export function createLogarithmicScale(minimum: number, maximum: number): SliderScale {
  const ratio = maximum / minimum;
  const toFraction = (value: number): number =>
    Math.log(clamp(value, minimum, maximum) / minimum) / Math.log(ratio);
  const toValue = (fraction: number): number =>
    Number((minimum * ratio ** clamp(fraction, 0, 1)).toPrecision(3));
  return {
    minimum,
    maximum,
    toFraction,
    toValue,
    stepValue: (value, direction) => {
      const stepIndex = Math.round(toFraction(value) * LOGARITHMIC_STEP_COUNT) + direction;
      return toValue(stepIndex / LOGARITHMIC_STEP_COUNT);
    },
  };
}
