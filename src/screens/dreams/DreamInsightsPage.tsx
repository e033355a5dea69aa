import { useState, type ReactElement } from 'react';

import { useDreamCount, useDreamsIn } from '@/application/queries/dreams';
import { useJournal } from '@/application/store';
import { MeterRow } from '@/components/charts/MeterRow';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FigureTile, FigureTiles } from '@/components/common/FigureTile';
import { Text } from '@/components/common/Text';
import { OneOf } from '@/components/forms/Choices';
import { Segments } from '@/components/forms/Segments';
import { Page } from '@/components/layout/Page';
import { lastDays } from '@/domain/calendar';
import type { Tally } from '@/domain/collections';
import type { DreamSummary } from '@/domain/dreams/entries';
import { dreamInsights, elementsSeenWith, MIN_DREAMS_FOR_INSIGHTS } from '@/domain/dreams/insights';
import type { Emotion } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { emotionName, emotionOptions } from '@/screens/shared/emotions';
import { usePaneBack } from '@/screens/shared/usePaneBack';

const WINDOWS = ['month', 'quarter', 'all'] as const;
const DAYS_IN = { month: 30, quarter: 90, all: undefined };

function Ranking({
  tallies,
  whenEmpty,
  testIDPrefix,
}: {
  tallies: Tally[];
  whenEmpty: string;
  testIDPrefix: string;
}): ReactElement {
  if (tallies.length === 0) return <Text tone="secondary">{whenEmpty}</Text>;
  return (
    <>
      {tallies.map(({ label, count }) => (
        <MeterRow
          key={label}
          testID={`${testIDPrefix}-row-${label}`}
          label={label}
          figure={String(count)}
          share={count / (tallies[0]?.count ?? count)}
        />
      ))}
    </>
  );
}

/** When the journal has enough dreams and only the span lacks them, it says so. */
function TooFew({ days, found }: { days: number | undefined; found: number }): ReactElement | null {
  const total = useDreamCount();
  const minimum = MIN_DREAMS_FOR_INSIGHTS;
  // All time can only lack what the journal has while it is still being read.
  if (total === undefined || (!days && total >= minimum)) return null;
  const body =
    days && total >= minimum
      ? t('insights.tooFewInSpan', { minimum, days, total, found })
      : t('insights.tooFew', { minimum });
  return <EmptyState icon="stats-chart" body={body} />;
}

function Patterns({
  dreams,
  days,
}: {
  dreams: DreamSummary[];
  days: number | undefined;
}): ReactElement {
  const [picked, setPicked] = useState<Emotion>();
  const insights = dreamInsights(dreams);
  if (!insights) return <TooFew days={days} found={dreams.length} />;

  const felt = insights.emotions.map(({ label }) => label);
  const emotion = picked && felt.includes(picked) ? picked : felt[0];
  return (
    <>
      <FigureTiles>
        <FigureTile figure={String(insights.dreams)} caption={t('insights.dreams')} />
        <FigureTile
          figure={t('common.percent', { percent: insights.lucidPercent })}
          caption={t('dreams.lucid')}
        />
        <FigureTile
          figure={t('common.percent', { percent: insights.recurringPercent })}
          caption={t('dreams.recurring')}
        />
      </FigureTiles>
      <Card title={t('insights.elements')}>
        <Ranking
          testIDPrefix="element"
          tallies={insights.elements}
          whenEmpty={t('insights.noElements')}
        />
      </Card>
      <Card title={t('insights.emotions')}>
        <Ranking
          testIDPrefix="emotion"
          tallies={insights.emotions.map(({ label, count }) => ({
            label: emotionName(label),
            count,
          }))}
          whenEmpty={t('insights.noEmotions')}
        />
      </Card>
      {emotion && (
        <Card title={t('insights.seenWith')}>
          <OneOf
            label={t('dreams.filterEmotion')}
            options={emotionOptions(felt)}
            value={emotion}
            onChange={setPicked}
          />
          <Ranking
            testIDPrefix="seen-with"
            tallies={elementsSeenWith(dreams, emotion)}
            whenEmpty={t('insights.noElements')}
          />
        </Card>
      )}
    </>
  );
}

export function DreamInsightsPage(): ReactElement {
  const today = useJournal((state) => state.today);
  const [shown, setShown] = useState<(typeof WINDOWS)[number]>('month');
  const days = DAYS_IN[shown];
  const dreams = useDreamsIn(days ? lastDays(days, today) : undefined);
  return (
    <Page header={{ title: t('insights.title'), onBack: usePaneBack() }}>
      <Segments
        label={t('insights.window')}
        options={WINDOWS}
        labelOf={(option) => t(`insights.windows.${option}`)}
        value={shown}
        onChange={setShown}
      />
      {dreams && <Patterns dreams={dreams} days={days} />}
    </Page>
  );
}
