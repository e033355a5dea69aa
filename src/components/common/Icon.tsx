import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const isIconName = (name: string): name is IconName =>
  Object.hasOwn(Ionicons.glyphMap, name);

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorRole;
  /** Takes the place of `tone`. */
  color?: string;
}

/** Always decorative: the control around an icon carries the label. */
export function Icon({ name, size = 20, tone = 'accent', color }: Props): ReactElement {
  const colors = usePalette();
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? colors[tone]}
      testID={`icon-${name}`}
      aria-hidden
    />
  );
}
