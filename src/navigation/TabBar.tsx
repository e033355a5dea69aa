import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { RAIL_WIDTH } from '@/components/layout/windowLayout';
import { t } from '@/i18n';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { ADD_BUTTON_SIZE, AddButton } from './add/AddButton';
import type { TabName } from './routes';
import { TAB_ICONS } from './tabIcons';

/** The bottom bar, or on a wide window the rail with the "+" at its top. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { hasRail, isShort, tabBarHeight } = useWindowLayout();
  const current = state.routes[state.index]?.name as TabName;
  const frame = hasRail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingTop: insets.top + space.md }]
    : [styles.bar, { height: tabBarHeight + insets.bottom, paddingRight: insets.right }];

  return (
    <View
      role="navigation"
      style={[frame, { paddingLeft: insets.left, paddingBottom: insets.bottom }]}
    >
      {hasRail && (
        <View style={styles.addSlot}>
          <AddButton tab={current} />
        </View>
      )}
      <View
        role="tablist"
        aria-label={t('tabs.label')}
        style={hasRail ? styles.railTabs : styles.barTabs}
      >
        {state.routes.map(({ key, name }) => {
          const tab = name as TabName;
          const isCurrent = tab === current;
          const tone = isCurrent ? 'accent' : 'secondary';
          const press = (): void => {
            // The current tab's stack hears this, and goes back to its list.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isCurrent) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              label={t(`tabs.${tab}`)}
              aria-selected={isCurrent}
              onPress={press}
              style={[styles.tab, isShort && styles.flatTab]}
            >
              {/* Android would flatten a pill with no colour, and bring it back square. */}
              <View collapsable={false} style={[styles.pill, isCurrent && styles.currentPill]}>
                <Icon
                  name={isCurrent ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
                  size={22}
                  tone={tone}
                />
              </View>
              <Text variant="caption" tone={tone} maxScale={1.15}>
                {t(`tabs.${tab}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.bar,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
  },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.bar,
    borderTopRightRadius: radius.tabBar,
    borderBottomRightRadius: radius.tabBar,
    gap: space.md,
  },
  addSlot: { height: ADD_BUTTON_SIZE, alignItems: 'center' },
  barTabs: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 720, alignSelf: 'center' },
  railTabs: { flex: 1, maxHeight: 360, marginBottom: space.md },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  flatTab: { flexDirection: 'row', gap: space.xs },
  pill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  currentPill: { backgroundColor: colors.tint },
}));
