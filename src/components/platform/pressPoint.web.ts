import type { GestureResponderEvent } from 'react-native';

export function pressPoint(event: GestureResponderEvent): { x: number; y: number } | undefined {
  // `detail` counts mouse clicks, and is 0 for the keyboard.
  const { detail, offsetX, offsetY } = event.nativeEvent as unknown as MouseEvent;
  return detail > 0 ? { x: offsetX, y: offsetY } : undefined;
}
