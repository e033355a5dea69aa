import { useEffect, type ReactElement, type ReactNode } from 'react';
import { PanResponder } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from '@/theme/motion';
import { themedStyles } from '@/theme/theme';

import { usePane } from './pane';

/** A swipe back starts this near the left edge, and is told from a tap after `SLOP`. */
const EDGE = 32;
const SLOP = 10;
/** Points per millisecond. */
const FLICK = 0.5;

export interface PushedProps {
  isIn: boolean;
  onSwipeBack(): void;
  children: ReactNode;
}

/**
 * Slides in over the list and swipes away like a stack's screen, for a page that must outlive its
 * route: a native stack unmounts what it pops. Beside the list it stands still.
 */
export function Pushed({ isIn, onSwipeBack, children }: PushedProps): ReactElement {
  const styles = useStyles();
  const { width, isBesideList } = usePane();
  const { left } = useSafeAreaInsets();
  const shareOut = useSharedValue(isIn ? 0 : 1);
  useEffect(() => shareOut.set(withTiming(isIn ? 0 : 1, motion.slow)), [isIn, shareOut]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: isBesideList ? 0 : shareOut.get() * width }],
  }));

  const slideBackIn = (): void => shareOut.set(withTiming(0, motion.normal));
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { moveX, dx, dy }) =>
      !isBesideList && moveX - dx < left + EDGE && dx > Math.max(SLOP, Math.abs(dy)),
    onPanResponderMove: (_, { dx }) => shareOut.set(Math.max(0, dx / width)),
    onPanResponderRelease: (_, { dx, vx }) =>
      dx > width / 2 || vx > FLICK ? onSwipeBack() : slideBackIn(),
    onPanResponderTerminate: slideBackIn,
  });
  return (
    <Animated.View testID="pushed-page" style={[styles.page, slide]} {...panHandlers}>
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
