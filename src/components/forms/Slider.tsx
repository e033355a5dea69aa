import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

export interface SliderProps {
  label: string;
  min: number;
  max: number;
  value: number;
  onChange(value: number): void;
}

export function Slider({ label, min, max, value, onChange }: SliderProps): ReactElement {
  const { accent, outline } = usePalette();
  return (
    <NativeSlider
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ min, max, now: value }}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value}
      onValueChange={(moved) => onChange(Math.round(moved))}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={outline}
      thumbTintColor={accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
