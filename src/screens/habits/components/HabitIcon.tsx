import type { ReactElement } from 'react';

import { Icon, isIconName } from '@/components/common/Icon';
import type { Habit } from '@/domain/records/types';
import { useHabitColor } from '@/theme/theme';

/** An imported icon that we do not have is drawn as a star, and keeps its name. */
export function HabitIcon({
  habit: { icon, color },
  size,
}: {
  habit: Habit;
  size?: number;
}): ReactElement {
  return <Icon name={isIconName(icon) ? icon : 'star'} size={size} color={useHabitColor(color)} />;
}
