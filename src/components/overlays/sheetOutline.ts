import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

import type { SheetOutline } from './toastPlace';
import { useIsCovered } from '../common/Coverable';

/** Where the topmost sheet is, so that toasts can keep clear of it. */
export const useSheetOutline = create<{ outline?: SheetOutline }>(() => ({}));

/** Gives a sheet the `onLayout` handler for each part of its outline. */
export function useOutlineReport(): (
  part: keyof SheetOutline,
) => (event: LayoutChangeEvent) => void {
  const [outline, setOutline] = useState({ above: 0, whole: 0, header: 0, footer: 0 });
  const isCovered = useIsCovered();
  useEffect(() => {
    if (isCovered) return undefined;
    useSheetOutline.setState({ outline });
    return () => useSheetOutline.setState({ outline: undefined });
  }, [outline, isCovered]);
  return (part) =>
    ({ nativeEvent: { layout } }) =>
      setOutline((earlier) => ({ ...earlier, [part]: layout.height }));
}
