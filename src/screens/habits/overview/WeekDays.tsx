import type { ReactElement, ReactNode } from 'react';

import { Row } from '@/components/common/Stack';
import { space } from '@/theme/metrics';

import { useGridLayout } from './useGridLayout';

/** Seven columns, the same under the headings as in every row. */
export function WeekDays({ children }: { children: ReactNode }): ReactElement {
  const { isWide, daysWidth } = useGridLayout('week');
  return (
    <Row
      gap="none"
      style={{ alignItems: 'flex-start', width: daysWidth, marginRight: isWide ? space.sm : 0 }}
    >
      {children}
    </Row>
  );
}
