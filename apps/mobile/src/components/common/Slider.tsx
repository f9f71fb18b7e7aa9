import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import type { Thumb } from './ThumbTrack';

export interface SliderProps extends Omit<Thumb, 'value' | 'valueText'> {
  /** What a screen reader says at each step. */
  steps: string[];
  step: number;
  onCommit?: (step: number) => void;
}

export function Slider({ label, steps, step, onChange, onCommit }: SliderProps): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: steps[step] }}
      minimumValue={0}
      maximumValue={steps.length - 1}
      step={1}
      value={step}
      tapToSeek
      onValueChange={(value) => onChange(Math.round(value))}
      onSlidingComplete={(value) => onCommit?.(Math.round(value))}
      minimumTrackTintColor={colors.teal}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.cream}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.target } });
