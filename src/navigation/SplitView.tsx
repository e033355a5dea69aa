import { useIsFocused, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaneContext, paneOf } from '@/components/layout/pane';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { COVERED, outOfReach } from '@/components/platform/concealment';

import { selectedIdIn } from './actions';
import type { PaneRoute } from './routes';
import { SelectionContext } from './selection';

interface Props {
  stack: NavigationState;
  list: ReactNode;
  /** The stack's screens. */
  children: ReactNode;
}

/**
 * A list beside its stack, or under it on a narrow window. Both are always mounted and only their
 * styles change, which is why a resize keeps scroll positions and typed text.
 */
export function SplitView({ stack, list, children }: Props): ReactElement {
  const { isSplit, listWidth, contentWidth } = useWindowLayout();
  const isFocused = useIsFocused();
  const isListCovered = !isSplit && stack.index > 0;
  const isStackCovered = !isSplit && stack.index === 0;
  const selectedId = selectedIdIn(stack);
  const topRoute = stack.routes[stack.index]?.name as PaneRoute['name'];

  return (
    <SelectionContext value={{ selectedId, topRoute }}>
      <View style={styles.view}>
        <View
          testID={isFocused ? 'list-pane' : undefined}
          collapsable={false}
          style={[styles.pane, { left: 0, width: listWidth }, isListCovered && COVERED]}
          {...outOfReach(isListCovered)}
        >
          <PaneContext value={paneOf(listWidth, isSplit ? 'left' : 'whole')}>{list}</PaneContext>
        </View>
        <View
          testID={isFocused ? 'detail-pane' : undefined}
          collapsable={false}
          style={[
            styles.pane,
            { left: isSplit ? listWidth : 0, right: 0 },
            isStackCovered && [COVERED, styles.unseen],
          ]}
          {...outOfReach(isStackCovered)}
        >
          <PaneContext
            value={isSplit ? paneOf(contentWidth - listWidth, 'right') : paneOf(contentWidth)}
          >
            {children}
          </PaneContext>
        </View>
      </View>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  pane: { position: 'absolute', top: 0, bottom: 0 },
  unseen: { opacity: 0 },
});
