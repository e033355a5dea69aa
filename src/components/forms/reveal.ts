import type { ScrollView, View } from 'react-native';

import { space } from '@/theme/metrics';

/** Scrolls a field to the top of its form, where no keyboard can cover it. */
export function reveal(field: View, scroller: ScrollView | null | undefined): void {
  const content = scroller?.getNativeScrollRef();
  // A layout measurement leaves out how far the content is scrolled.
  if (content)
    field.measureLayout(content, (_, top) =>
      scroller?.scrollTo({ y: Math.max(0, top - space.md) }),
    );
}
