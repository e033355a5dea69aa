import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useViewpoint } from '@/application/selectors';
import { CardPair } from '@/components/charts/CardPair';
import { Column } from '@/components/common/Stack';
import type { HabitHistory } from '@/domain/habits/habitHistory';
import { rangeOf } from '@/domain/periods';
import type { DailyMoods } from '@/domain/review/moodLink';
import { spanScale, type Span } from '@/domain/review/spans';
import { space } from '@/theme/metrics';

import { ByMonthCard } from './ByMonthCard';
import { MoodLinksCard } from './MoodLinksCard';
import { SpanTiles } from './SpanTiles';
import { whenText } from './spanWording';

interface Props {
  histories: readonly HabitHistory[];
  moods: DailyMoods | undefined;
  span: Span;
  /** Which week, month or year. */
  index: number;
}

/** Everything above the grid. */
export const SpanSummary = memo(function SpanSummary({
  histories,
  moods,
  span,
  index,
}: Props): ReactElement {
  const { today, weekStart } = useViewpoint();
  const scale = spanScale(span, weekStart);
  const range = rangeOf(scale, index);
  const before = rangeOf(scale, index - 1);
  return (
    <Column gap="snug" style={styles.summary}>
      <SpanTiles
        histories={histories}
        range={range}
        before={before}
        when={whenText(span, before, today)}
        isSteady={span === 'week'}
      />
      {span === 'year' && (
        <CardPair>
          <ByMonthCard histories={histories} year={range} before={before} />
          <MoodLinksCard histories={histories} moods={moods} />
        </CardPair>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { paddingBottom: space.snug },
});
