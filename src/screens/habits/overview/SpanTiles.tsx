import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWide } from '@/components/charts/CardPair';
import { FigureTile, FigureTiles } from '@/components/common/FigureTile';
import { Text } from '@/components/common/Text';
import type { DayRange } from '@/domain/calendar';
import type { HabitHistory } from '@/domain/habits/habitHistory';
import { longestRun, perfectDays, targetsMet } from '@/domain/review/figures';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';
import { space } from '@/theme/metrics';

import { percentText } from '../chartWording';
import { lengthText } from '../wording';
import { shareAgainst } from './spanWording';

interface Props {
  histories: readonly HabitHistory[];
  range: DayRange;
  before: DayRange;
  /** The words for `before`. */
  when: string;
  /** No tick may wrap a line differently, which would move the grid under the finger. */
  isSteady: boolean;
}

function Line({ text, most }: { text: string; most?: number }): ReactElement {
  return (
    <Text variant="caption" tone="secondary" centered numberOfLines={most} style={styles.line}>
      {text}
    </Text>
  );
}

export function SpanTiles({ histories, range, before, when, isSteady }: Props): ReactElement {
  const isWide = useIsWide();
  const share = targetsMet(histories, range);
  const run = longestRun(histories, range);
  // A span with nothing to judge, as before the first habit, is nothing to compare with.
  const shareBefore = targetsMet(histories, before);
  const runBefore = longestRun(histories, before);

  const then = (figure: string | number): string => t('overview.then', { figure, when });
  const runWords = run && { name: run.history.habit.name, day: dayAndMonth(run.last, run.last) };
  return (
    <FigureTiles>
      <FigureTile
        testID="review-share"
        figure={percentText(share?.percent)}
        caption={t('overview.targetsMet')}
      >
        <Line text={share ? t('overview.fraction', { ...share }) : t('overview.noTargets')} />
        {shareBefore && (
          <Line
            text={
              share && !isSteady
                ? shareAgainst(share.percent, shareBefore.percent, when)
                : then(percentText(shareBefore.percent))
            }
          />
        )}
      </FigureTile>
      <FigureTile
        testID="review-perfect-days"
        figure={String(perfectDays(histories, range))}
        caption={t('overview.perfectDays')}
      >
        {isWide && <Line text={t('overview.perfectMeans')} />}
        {shareBefore && <Line text={then(perfectDays(histories, before))} />}
      </FigureTile>
      <FigureTile
        testID="review-longest-run"
        figure={run ? String(run.length) : t('common.noFigure')}
        unit={run && t(`habits.unit.${run.history.period}`, { count: run.length })}
        caption={t('overview.longestRun')}
      >
        <Line
          most={isSteady ? 1 : 2}
          text={
            runWords
              ? t(isWide && !isSteady ? 'overview.runOf' : 'overview.runOfShort', runWords)
              : t('overview.noRun')
          }
        />
        {shareBefore && (
          <Line
            text={then(lengthText(runBefore?.history.period ?? 'daily', runBefore?.length ?? 0))}
          />
        )}
      </FigureTile>
    </FigureTiles>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.xs / 2 } });
