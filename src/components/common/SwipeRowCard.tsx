import {
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeRow, type IPropsSwipeRow } from 'react-native-swipe-list-view';

import { t } from '@/i18n';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Coverable } from './Coverable';
import { Icon } from './Icon';
import { RowCard, type RowCardProps } from './RowCard';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { showMenu, type MenuAction } from '../overlays/menu';

const ACTION_WIDTH = 76;
// The library's default of 2 points would steal taps and vertical scrolls.
const SWIPE_STARTS_AFTER = 12;

// The library's types predate React 18 and leave out children.
const Swipeable = SwipeRow as unknown as ComponentType<
  Partial<IPropsSwipeRow<unknown>> & { ref: Ref<SwipeRow<unknown>>; children: ReactNode }
>;

/** Drops the props that the library injects. Having an `onPress` stops it from adding a button of its own. */
function Layer({ children }: { children: ReactNode; onPress?: () => void }): ReactNode {
  return children;
}
const ignorePress = (): void => undefined;

interface Props extends RowCardProps {
  /** Heads the long-press menu. */
  title: string;
  actions: MenuAction[];
}

/** A row whose actions come by swipe, by long press, or from a screen reader's action list. */
export function SwipeRowCard({ title, actions, ...row }: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeRow<unknown>>(null);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => swipeable.current?.closeRow();
  const openWidth = actions.length * (ACTION_WIDTH + space.xs);

  return (
    <Swipeable
      ref={swipeable}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      useNativeDriver={false}
      directionalDistanceChangeThreshold={SWIPE_STARTS_AFTER}
      rightOpenValue={-openWidth}
      stopRightSwipe={-openWidth - space.md}
      swipeGestureBegan={() => setOpen(true)}
      onRowDidClose={() => setOpen(false)}
    >
      <Layer>
        {isOpen && (
          <View style={styles.actions}>
            {actions.map(({ label, icon, isDestructive, run }) => (
              <Touchable
                key={label}
                label={label}
                style={[styles.action, isDestructive && styles.destructive]}
                onPress={() => {
                  close();
                  run();
                }}
              >
                <Icon name={icon} tone="onAccent" />
                <Text variant="caption" tone="onAccent" maxScale={1.2}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </Layer>
      <Layer onPress={ignorePress}>
        <Coverable isCovered={isOpen}>
          <RowCard
            {...row}
            onLongPress={() => showMenu(title, actions)}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.run()
            }
          />
        </Coverable>
        {/* Also keeps the end of a mouse swipe from pressing the row. */}
        {isOpen && (
          <Touchable
            label={t('common.closeActions')}
            style={StyleSheet.absoluteFill}
            onPress={close}
          />
        )}
      </Layer>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  destructive: { backgroundColor: colors.danger },
}));
