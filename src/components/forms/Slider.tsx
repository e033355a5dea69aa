import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { useIsCovered } from '../common/Coverable';

export interface SliderProps {
  label: string;
  min: number;
  max: number;
  value: number;
  onChange(value: number): void;
}

const STEPS: Record<string, number> = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

/**
 * Screen readers get the wrapper. On iOS the library's view passes no swipe on to the slider inside
 * it, and React Native speaks a numeric value as `now / (max - min)`, which makes 10 "111%".
 */
export function Slider({ label, min, max, value, onChange }: SliderProps): ReactElement {
  const { accent, outline } = usePalette();
  const isCovered = useIsCovered();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: t('forms.sliderValue', { value, max }) }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(Math.min(max, Math.max(min, value + (STEPS[nativeEvent.actionName] ?? 0))))
      }
    >
      <NativeSlider
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        disabled={isCovered}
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
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
