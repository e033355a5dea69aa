import type { ReactElement } from 'react';

import { useRatings } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { LineChart } from '@/components/charts/LineChart';
import { usePaging } from '@/components/charts/usePaging';
import { Button } from '@/components/common/Button';
import { FigureTile, FigureTiles } from '@/components/common/FigureTile';
import { Note } from '@/components/common/Note';
import { Text } from '@/components/common/Text';
import { toDay, toIsoDate, type Day } from '@/domain/calendar';
import type { AlignmentRating, Value } from '@/domain/records/types';
import { ratingsThatCount, wideGap } from '@/domain/values/alignment';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';

import { RatingList } from './RatingList';
import { showRating } from './RatingSheet';

const TICKS = [1, 4, 7, 10];
const RATINGS_PER_PAGE = 12;
const MIDDLE_SCORE = 5;

function HistoryChart({
  ratings,
  today,
}: {
  ratings: AlignmentRating[];
  today: Day;
}): ReactElement {
  const width = useChartWidth();
  const counted = ratingsThatCount(ratings, toIsoDate(today));
  const paging = usePaging(0, counted.length - 1, RATINGS_PER_PAGE);
  const shown = counted.slice(Math.max(0, paging.first), paging.last + 1);
  const points = shown.map(({ date, score }) => ({ day: toDay(date), value: score }));
  const onDate = (day: Day, value: string | number): string =>
    t('common.named', { label: dayAndMonth(day, today), value });
  const range = { first: points[0]?.day ?? today, last: points.at(-1)?.day ?? today };
  // The latest page also lists ratings whose day has not come yet.
  const listed = ratings.filter(
    ({ date }) => toDay(date) >= range.first && (toDay(date) <= range.last || !paging.onLater),
  );
  return (
    <ChartCard
      title={t('values.history')}
      paging={counted.length > RATINGS_PER_PAGE ? paging : undefined}
    >
      {points.length === 0 ? (
        <Text tone="secondary">{t('values.noRatings')}</Text>
      ) : (
        <LineChart
          points={points}
          range={range}
          today={today}
          ticks={TICKS}
          width={width}
          summary={spoken(
            t('values.history'),
            ...points.map(({ day, value }) => onDate(day, value)),
          )}
        />
      )}
      <RatingList ratings={listed} today={today} />
    </ChartCard>
  );
}

export function Alignment({ value }: { value: Value }): ReactElement | null {
  const today = useJournal((state) => state.today);
  const ratings = useRatings(value.id);
  if (!ratings) return null;
  const latest = ratingsThatCount(ratings, toIsoDate(today)).at(-1);
  const gap = wideGap(value, latest);
  // Rating again replaces today's rating, so its note must not vanish unseen.
  const note = (latest?.date === toIsoDate(today) && latest.note) || '';
  return (
    <>
      <FigureTiles>
        <FigureTile figure={String(value.importance)} caption={t('values.importance')} />
        <FigureTile
          figure={latest ? String(latest.score) : t('common.noFigure')}
          caption={t('values.alignment')}
        />
      </FigureTiles>
      {gap !== undefined && <Note text={t('values.gapNote', { gap })} />}
      <Button
        label={t('values.rate')}
        onPress={() => showRating(value, { score: latest?.score ?? MIDDLE_SCORE, note })}
      />
      <HistoryChart ratings={ratings} today={today} />
    </>
  );
}
