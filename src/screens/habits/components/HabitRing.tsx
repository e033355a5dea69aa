import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { ProgressRing } from '@/components/common/ProgressRing';
import type { Standing } from '@/domain/habits/figures';
import type { Habit } from '@/domain/records/types';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { motion } from '@/theme/motion';
import { useHabitColor, usePalette } from '@/theme/theme';

import { HabitIcon } from './HabitIcon';

function Flourish({ children }: { children: ReactElement }): ReactElement {
  const scale = useSharedValue(0.6);
  useEffect(
    () => scale.set(withSequence(withTiming(1.18, motion.quick), withTiming(1, motion.normal))),
    [scale],
  );
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={pop}>{children}</Animated.View>;
}

interface Props {
  habit: Habit;
  standing: Standing;
  size?: number;
}

export function HabitRing({
  habit,
  standing: { progress, target, isMet },
  size = TOUCH_TARGET,
}: Props): ReactElement {
  const color = useHabitColor(habit.color);
  const { track, card } = usePalette();
  const icon = <HabitIcon habit={habit} size={Math.round(size * 0.44)} isOnFill={isMet} />;
  // A ring that was already full when it appeared has nothing to celebrate.
  const [wasUnmet, setWasUnmet] = useState(!isMet);
  if (!isMet && !wasUnmet) setWasUnmet(true);

  if (!isMet) {
    return (
      <ProgressRing share={progress / target} size={size} color={color} trackColor={track}>
        {icon}
      </ProgressRing>
    );
  }
  const disc = (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {icon}
      <View style={[styles.disc, styles.tick, { backgroundColor: color, borderColor: card }]}>
        <Icon name="checkmark" size={12} tone="onAccent" />
      </View>
    </View>
  );
  return wasUnmet ? <Flourish>{disc}</Flourish> : disc;
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  tick: { position: 'absolute', right: -3, bottom: -3, width: 19, height: 19, borderWidth: 2 },
});
