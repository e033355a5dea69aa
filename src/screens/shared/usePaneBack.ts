import { use } from 'react';

import { usePane } from '@/components/layout/pane';
import { IsOverviewContext } from '@/navigation/OverviewLayer';

import { useBack } from './useBack';

/** The header's Back action for a record or an overview. Beside the list, none is needed. */
export function usePaneBack(): (() => void) | undefined {
  // An overview is mounted while hidden too, so its layer listens for the key.
  const goBack = useBack(!use(IsOverviewContext));
  return usePane().isBesideList ? undefined : goBack;
}
