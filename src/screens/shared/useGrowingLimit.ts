import { useState } from 'react';

const FIRST_PAGE = 30;

/** How many records a long list reads. It starts small, so opening a tab costs the same at any age. */
export function useGrowingLimit(): [limit: number, readMore: (shown: number) => void] {
  const [limit, setLimit] = useState(FIRST_PAGE);
  return [limit, (shown) => setLimit(Math.max(limit, shown * 2))];
}
