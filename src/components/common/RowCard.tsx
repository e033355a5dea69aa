import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme/metrics';

import { useCardStyles } from './Card';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowCardProps extends TouchableProps {
  /** A control of its own before the row. It is a sibling, since buttons must not nest. */
  leading?: ReactNode;
  cardStyle?: StyleProp<ViewStyle>;
}

export function RowCard({ leading, cardStyle, testID, ...touchable }: RowCardProps): ReactElement {
  const card = useCardStyles();
  return (
    <View
      testID={testID}
      style={[card.surface, styles.card, cardStyle, touchable.isCurrent && card.selected]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <Touchable style={[styles.body, Boolean(leading) && styles.afterLeading]} {...touchable} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  leading: { paddingLeft: space.snug },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.snug,
    minHeight: 68,
    paddingVertical: space.snug,
    paddingHorizontal: space.md,
  },
  afterLeading: { paddingHorizontal: space.snug },
});
