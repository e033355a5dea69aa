import type { ReactElement } from 'react';

import { Icon, isIconName } from '@/components/common/Icon';
import type { Habit } from '@/domain/records/types';
import { useHabitColor } from '@/theme/theme';

interface Props {
  habit: Habit;
  size?: number;
  /** Drawn on the habit's own colour. */
  isOnFill?: boolean;
}

/** An imported icon that we do not have is drawn as a star, and keeps its name. */
export function HabitIcon({ habit: { icon, color }, size, isOnFill }: Props): ReactElement {
  const ownColor = useHabitColor(color);
  return (
    <Icon
      name={isIconName(icon) ? icon : 'star'}
      size={size}
      tone="onAccent"
      color={isOnFill ? undefined : ownColor}
    />
  );
}
