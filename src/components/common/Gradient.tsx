import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { GRADIENT } from '@/theme/colors';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient(props: ViewProps): ReactElement {
  return <LinearGradient colors={GRADIENT} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
