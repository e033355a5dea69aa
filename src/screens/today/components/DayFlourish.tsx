import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { sequence } from '@/domain/calendar';
import { GRADIENT_ACCENT } from '@/theme/colors';
import { motion } from '@/theme/motion';

const SIZE = 18;
const RAYS = 10;
const REACH = 30;
const BURST_MS = 900;

function Ray({ turn, spread }: { turn: number; spread: SharedValue<number> }): ReactElement {
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - spread.get() ** 3,
    transform: [{ rotate: `${turn * 360}deg` }, { translateY: -REACH * spread.get() }],
  }));
  return <Animated.View style={[styles.ray, flight]} />;
}

function Burst(): ReactElement {
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withTiming(1, { ...motion.slow, duration: BURST_MS })), [spread]);
  return (
    <View testID="day-flourish" style={[StyleSheet.absoluteFill, styles.centred]}>
      {sequence(1, RAYS).map((ray) => (
        <Ray key={ray} turn={ray / RAYS} spread={spread} />
      ))}
    </View>
  );
}

/** Sparkles on a finished day, with a burst if it was finished just now. It holds its room either way. */
export function DayFlourish({ isFinished }: { isFinished: boolean }): ReactElement {
  const [wasOpen, setWasOpen] = useState(false);
  if (!isFinished && !wasOpen) setWasOpen(true);
  return (
    <View style={[styles.room, styles.centred]}>
      {isFinished && wasOpen && <Burst />}
      {isFinished && <Icon name="sparkles" size={SIZE} color={GRADIENT_ACCENT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { width: SIZE, height: SIZE, pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  ray: {
    position: 'absolute',
    width: 3,
    height: 8,
    borderRadius: 2,
    backgroundColor: GRADIENT_ACCENT,
  },
});
