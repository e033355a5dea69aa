import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/theme/textScale';

import { layoutFor, type WindowLayout } from './windowLayout';

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return layoutFor({ width, height, sideInsets: left + right, textScale: useTextScale() });
}
