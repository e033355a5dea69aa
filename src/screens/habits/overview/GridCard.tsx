// The grid is one card, cut into pieces so that the list can draw only the rows in view.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Legend, MetKey, ShadeKey } from '@/components/charts/Legend';
import type { Span } from '@/domain/review/spans';
import { t } from '@/i18n';
import { radius, space } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';

export function GridTop({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    // Each row says its own dates.
    <View style={styles.backing} aria-hidden>
      <View style={[styles.piece, styles.top]}>{children}</View>
    </View>
  );
}

export function GridMiddle({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().piece}>{children}</View>;
}

export function GridBottom({ span }: { span: Span }): ReactElement {
  const styles = useStyles();
  const color = usePalette().accent;
  const hasLegend = span !== 'week';
  return (
    <View style={[styles.piece, styles.bottom, hasLegend && styles.aroundLegend]}>
      {hasLegend && (
        <Legend>
          <ShadeKey label={t('charts.legend.none')} shades={['none']} color={color} />
          <ShadeKey label={t('charts.legend.part')} shades={['most']} color={color} />
          <ShadeKey label={t('charts.legend.daily')} shades={['full']} color={color} />
          <ShadeKey label={t('charts.legend.rest')} shades={['rest']} color={color} />
          {span === 'month' && <MetKey label={t('overview.periodMet')} color={color} />}
        </Legend>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Hides the rows that scroll behind the rounded corners.
  backing: { backgroundColor: colors.page },
  piece: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    alignItems: 'flex-end',
    paddingTop: space.snug,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    flexDirection: 'row',
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  aroundLegend: { paddingHorizontal: space.md, paddingTop: space.sm },
}));
