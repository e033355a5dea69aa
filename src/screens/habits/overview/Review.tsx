import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { activeHistories } from '@/application/activeHistories';
import { useDailyMoods } from '@/application/queries/dailyMoods';
import { useViewpoint } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { usePaging } from '@/components/charts/usePaging';
import { EmptyState } from '@/components/common/EmptyState';
import { Pager } from '@/components/common/Pager';
import { Column } from '@/components/common/Stack';
import { Segments } from '@/components/forms/Segments';
import { ListPage, Page } from '@/components/layout/Page';
import { useTextRoom } from '@/components/layout/pane';
import { rangeOf } from '@/domain/periods';
import type { Habit } from '@/domain/records/types';
import { SPANS, spanScale } from '@/domain/review/spans';
import { t } from '@/i18n';
import { useReviewSpan } from '@/navigation/useReviewSpan';
import { usePaneBack } from '@/screens/shared/usePaneBack';

import { GridBottom, GridMiddle, GridTop } from './GridCard';
import { MonthHeadings, MonthRow } from './MonthRow';
import { MoodLinksCard } from './MoodLinksCard';
import { SpanSummary } from './SpanSummary';
import { spanTitles } from './spanWording';
import { useGridLayout } from './useGridLayout';
import { WeekdayHeadings } from './WeekdayHeadings';
import { WeekRow } from './WeekRow';
import { YearHeadings, YearRow } from './YearRow';

// The least heights of a row and of what is above the rows say how many can be in view at first.
const GRIDS = {
  week: { Headings: WeekdayHeadings, HabitDays: WeekRow, rowHeight: 52, heightAbove: 220 },
  month: { Headings: MonthHeadings, HabitDays: MonthRow, rowHeight: 50, heightAbove: 200 },
  year: { Headings: YearHeadings, HabitDays: YearRow, rowHeight: 76, heightAbove: 400 },
};
const HEADINGS = 'headings';
/** The list counts its header first. */
const STICKY_HEADINGS = [1];
const SWITCH_IN_HEADER_FROM_ROOM = 530;

export function Review(): ReactElement {
  const [span, showSpan] = useReviewSpan();
  // Deferred, so that figures over every habit never hold up a tick.
  const histories = useDeferredValue(useJournal(activeHistories));
  const { today, weekStart } = useViewpoint();
  // Read for any span, so that the Year opens whole and its strips do not jump.
  const moods = useDailyMoods(today);
  const { gutters } = useGridLayout(span);
  const { height } = useWindowDimensions();
  const isSwitchInHeader = useTextRoom() >= SWITCH_IN_HEADER_FROM_ROOM;
  const onBack = usePaneBack();

  const scale = spanScale(span, weekStart);
  // Last week is always within reach, for a habit begun before it was entered here.
  const reach = span === 'week' ? today - 7 : today;
  const earliest = Math.min(reach, ...histories.map(({ startDay }) => startDay));
  const paging = usePaging(earliest, today, 1, scale);
  const range = rangeOf(scale, paging.last);

  if (histories.length === 0) {
    return (
      <Page header={{ title: t('overview.open'), onBack }}>
        <EmptyState icon="stats-chart" body={t('overview.placeholder')} />
      </Page>
    );
  }

  const { Headings, HabitDays, rowHeight, heightAbove } = GRIDS[span];
  const habits = histories
    .filter(({ startDay }) => span === 'week' || startDay <= range.last)
    .map(({ habit }) => habit);
  const spanSwitch = (
    <Segments
      label={t('overview.span')}
      options={SPANS}
      labelOf={(option) => t(`overview.spans.${option}`)}
      value={span}
      onChange={showSpan}
    />
  );
  const actions = (
    <>
      {isSwitchInHeader && <View style={styles.switch}>{spanSwitch}</View>}
      <Pager subject={t(`overview.spans.${span}`)} {...paging} />
    </>
  );
  return (
    <ListPage<Habit | typeof HEADINGS>
      header={{ ...spanTitles(span, range, today), onBack, actions }}
      toolbar={!isSwitchInHeader && spanSwitch}
      gutters={gutters}
      isJoined
      startsAfreshOn={span}
      data={[HEADINGS, ...habits]}
      keyExtractor={(item) => (item === HEADINGS ? item : `habit ${item.id}`)}
      stickyHeaderIndices={STICKY_HEADINGS}
      initialNumToRender={2 + Math.floor(Math.max(0, height - heightAbove) / rowHeight)}
      windowSize={3}
      ListHeaderComponent={
        <SpanSummary histories={histories} moods={moods} span={span} index={paging.last} />
      }
      renderItem={({ item }) =>
        item === HEADINGS ? (
          <GridTop>
            <Headings {...range} />
          </GridTop>
        ) : (
          <GridMiddle>
            <HabitDays habit={item} {...range} />
          </GridMiddle>
        )
      }
      ListFooterComponent={
        <Column gap="snug">
          <GridBottom span={span} />
          {span === 'month' && <MoodLinksCard histories={histories} moods={moods} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { width: '40%', maxWidth: 300 } });
