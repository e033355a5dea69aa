import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { focusOverlay } from '../platform/focus';

/** Moves keyboard and screen-reader focus to the view that takes this ref, when it appears. */
export function useOverlayFocus(): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) focusOverlay(view.current);
  }, []);
  return view;
}
