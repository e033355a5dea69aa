import type { GestureResponderEvent } from 'react-native';

/** Where a press landed within its view. A press by keyboard or screen reader has no place. */
export function pressPoint({
  nativeEvent,
}: GestureResponderEvent): { x: number; y: number } | undefined {
  return nativeEvent.locationX === undefined
    ? undefined
    : { x: nativeEvent.locationX, y: nativeEvent.locationY };
}
