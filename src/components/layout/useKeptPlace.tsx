import { createContext, use, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

import { createPlaceKeeper, type PlaceKeeper } from './placeKeeper';

interface KeptPlace {
  keeper: PlaceKeeper;
  scrollProps: ScrollViewProps;
  /** For a view around the scroller. */
  frameProps: ViewProps;
}

/** Wires a place keeper to a scroller. `scrollTo` is taken once, so it should only read a ref. */
export function useKeptPlace(scrollTo: (offset: number) => void): KeptPlace {
  const [keeper] = useState(() => createPlaceKeeper(scrollTo));
  return {
    keeper,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) =>
        keeper.scrolled(contentOffset.y, layoutMeasurement, contentSize.height),
      onLayout: ({ nativeEvent }) => keeper.viewResized(nativeEvent.layout),
      onContentSizeChange: (_, height) => keeper.contentResized(height),
    },
    frameProps: {
      onStartShouldSetResponderCapture() {
        keeper.letGo();
        return false;
      },
    },
  };
}

export const KeeperContext = createContext<PlaceKeeper | undefined>(undefined);

/** A list's cell, which its keeper can measure. */
export function KeptRow<Item>({
  cellKey,
  index,
  item: _item,
  onLayout,
  ...view
}: CellRendererProps<Item>): ReactElement {
  const keeper = use(KeeperContext);
  const cell = useRef<View>(null);
  useEffect(
    () => (cell.current ? keeper?.addRow(cellKey, index, cell.current) : undefined),
    [keeper, cellKey, index],
  );
  const report = (event: LayoutChangeEvent): void => {
    onLayout?.(event);
    keeper?.rowMeasured(cellKey, index);
  };
  return <View ref={cell} onLayout={report} {...(view as ViewProps)} />;
}
