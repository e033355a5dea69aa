import { useWindowDimensions } from 'react-native';

/** How much larger than normal the user wants text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** The part of that scale that the app must apply itself. Devices scale text on their own. */
export const MANUAL_TEXT_SCALE: number = 1;
