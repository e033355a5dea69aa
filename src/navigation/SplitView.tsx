import { useIsFocused, type NavigationState } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layer } from '@/components/layout/Layer';
import { PaneProvider } from '@/components/layout/PaneProvider';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import type { Span } from '@/domain/review/spans';

import { OverviewLayer } from './OverviewLayer';
import type { PaneRoute } from './routes';
import { overviewIn, selectedIdIn, SelectionContext, SpanContext } from './selection';

interface Props {
  stack: NavigationState;
  list: ReactNode;
  overview: ReactNode;
  /** The stack's screens. */
  children: ReactNode;
}

function useLatestSpan(routed: Span | undefined): Span {
  const [latest, setLatest] = useState(routed ?? 'week');
  if (routed && routed !== latest) setLatest(routed);
  return latest;
}

/**
 * A list, and beside it (or over it, on a narrow window) the overview with the stack's screens on
 * top. All three stay mounted and only their styles change, which is why a resize keeps scroll
 * positions and typed text.
 */
export function SplitView({ stack, list, overview, children }: Props): ReactElement {
  const { isSplit, listWidth, contentWidth } = useWindowLayout();
  const isFocused = useIsFocused();
  const overviewRoute = overviewIn(stack);
  const span = useLatestSpan(overviewRoute?.params?.span);
  const selectedId = selectedIdIn(stack);
  const topRoute = stack.routes[stack.index]?.name as PaneRoute['name'];
  const hasScreen = topRoute !== 'Home' && topRoute !== 'Overview';
  const left = isSplit ? listWidth : 0;
  const width = contentWidth - left;

  return (
    <SelectionContext value={{ selectedId, topRoute }}>
      <SpanContext value={span}>
        <View style={styles.view}>
          <Layer
            testID={isFocused ? 'list-pane' : undefined}
            isCovered={!isSplit && topRoute !== 'Home'}
            style={{ width: listWidth }}
          >
            <PaneProvider width={listWidth} side={isSplit ? 'left' : 'whole'}>
              {list}
            </PaneProvider>
          </Layer>
          <Layer
            testID={isFocused ? 'detail-pane' : undefined}
            isCovered={!isSplit && topRoute === 'Home'}
            style={[styles.detail, { left, width }]}
          >
            <PaneProvider width={width} side={isSplit ? 'right' : 'whole'}>
              <OverviewLayer isOpen={overviewRoute !== undefined} isUnderScreen={hasScreen}>
                {overview}
              </OverviewLayer>
              <Layer isCovered={!hasScreen}>{children}</Layer>
            </PaneProvider>
          </Layer>
        </View>
      </SpanContext>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 }, detail: { overflow: 'hidden' } });
