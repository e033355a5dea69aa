import { useRoute } from '@react-navigation/native';

import { usePane } from '@/components/layout/pane';

import { useBack } from './useBack';

/** The header's Back action for a record or an overview. Beside the list, none is needed. */
export function usePaneBack(): (() => void) | undefined {
  const goBack = useBack(useRoute().name !== 'Home');
  return usePane().isBesideList ? undefined : goBack;
}
