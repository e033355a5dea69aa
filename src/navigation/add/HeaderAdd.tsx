import type { ReactElement } from 'react';

import { useWindowLayout } from '@/components/layout/useWindowLayout';

import { AddButton } from './AddButton';

/** Today's "+" when there is no rail. Floating, it would cover the "+" of a chip. */
export function HeaderAdd(): ReactElement | null {
  return useWindowLayout().hasRail ? null : <AddButton tab="today" isInHeader />;
}
