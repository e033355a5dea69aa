import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/motion';

/** Fades in, rising by `rise` points. Give `pointerEvents` as a prop: in an animated style, browsers ignore it. */
export function Appear({ rise = 0, style, ...rest }: ViewProps & { rise?: number }): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, motion.normal)), [shown]);
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View style={[style, entrance]} {...rest} />;
}
