import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsSearching } from '@/application/queries/dreamSearch';
import { t } from '@/i18n';
import { usePalette } from '@/theme/theme';

/** The list keeps the last results during a search, which takes a moment in a very large journal. */
export function SearchProgress(): ReactElement | null {
  const { accent } = usePalette();
  return useIsSearching() ? (
    <ActivityIndicator color={accent} aria-label={t('dreams.searching')} />
  ) : null;
}
