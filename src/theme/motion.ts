import { Easing, type WithTimingConfig } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Reanimated skips these by itself under Reduce Motion. */
export const motion = {
  quick: { duration: 150, easing },
  normal: { duration: 200, easing },
  slow: { duration: 350, easing },
} satisfies Record<string, WithTimingConfig>;
