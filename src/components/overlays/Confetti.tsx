import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { sequence } from '@/domain/calendar';
import type { Milestone } from '@/domain/habits/logging';
import { HABIT_COLORS } from '@/theme/colors';
import { useScheme } from '@/theme/theme';

const BURSTS: Record<Milestone, { pieces: number; reach: number }> = {
  3: { pieces: 20, reach: 130 },
  7: { pieces: 32, reach: 170 },
  30: { pieces: 48, reach: 220 },
  100: { pieces: 72, reach: 290 },
};
const FLIGHT_MS = 1800;

/** Spreads pieces evenly between 0 and 1 without looking regular. */
const scatter = (piece: number, irrational: number): number => (piece * irrational) % 1;

interface PieceProps {
  piece: number;
  reach: number;
  color: string;
  flight: SharedValue<number>;
}

function Piece({ piece, reach, color, flight }: PieceProps): ReactElement {
  const across = (scatter(piece, Math.SQRT2) * 2 - 1) * reach * 1.2;
  const height = (0.35 + scatter(piece, Math.E) * 0.65) * reach;
  const spin = (scatter(piece, Math.LN2) - 0.5) * 1440;
  const path = useAnimatedStyle(() => {
    const time = flight.get();
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: across * time },
        { translateY: -height * 4 * time * (1 - time * 0.9) * 0.9 },
        { rotate: `${spin * time}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: color, height: 6 + (piece % 3) * 3 }, path]}
    />
  );
}

export function Confetti({ milestone }: { milestone: Milestone }): ReactElement {
  const scheme = useScheme();
  const colors = Object.values(HABIT_COLORS).map((pair) => pair[scheme]);
  const { pieces, reach } = BURSTS[milestone];
  const flight = useSharedValue(0);
  useEffect(
    () => flight.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.out(Easing.quad) })),
    [flight],
  );
  return (
    <View style={styles.origin} aria-hidden testID="confetti">
      {sequence(1, pieces).map((piece) => (
        <Piece
          key={piece}
          piece={piece}
          reach={reach}
          color={colors[piece % colors.length] as string}
          flight={flight}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, borderRadius: 2 },
});
