import type { ReactElement } from 'react';

import { FigureTile, FigureTiles } from '@/components/common/FigureTile';
import { useTextRoom } from '@/components/layout/pane';
import { completionRate } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import { bestStreak, currentStreak } from '@/domain/habits/streaks';
import { t } from '@/i18n';

import { lengthText } from '../wording';

const LONG_CAPTION_FROM_ROOM = 660;

export function StreakTiles({ history }: { history: History }): ReactElement {
  const { period } = history;
  const rate = completionRate(history);
  const isRoomy = useTextRoom() >= LONG_CAPTION_FROM_ROOM;
  const rateCaption =
    rate &&
    t(isRoomy ? 'detail.rateLong' : 'detail.rateShort', {
      met: rate.met,
      of: rate.of,
      length: lengthText(period, rate.of),
    });
  const streak = (count: number): { figure: string; unit: string } => ({
    figure: String(count),
    unit: t(`habits.unit.${period}`, { count }),
  });
  return (
    <FigureTiles>
      <FigureTile
        testID="streak-current"
        caption={t('detail.currentStreak')}
        {...streak(currentStreak(history))}
      />
      <FigureTile
        testID="streak-best"
        caption={t('detail.bestStreak')}
        {...streak(bestStreak(history))}
      />
      <FigureTile
        testID="completion-rate"
        caption={rateCaption ?? t('detail.rate')}
        figure={rate ? t('common.percent', { percent: rate.percent }) : t('common.noFigure')}
      />
    </FigureTiles>
  );
}
