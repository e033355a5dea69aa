import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './types';

// Many tablets have no motor, and a check-in must not fail for that.
const ignore = (): void => undefined;

export const deviceHaptics: Haptics = {
  tick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
