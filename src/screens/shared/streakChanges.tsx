import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { confirm } from '@/components/overlays/ask';
import type { StreakChange } from '@/domain/habits/streaks';
import { t } from '@/i18n';
import { lengthText } from '@/screens/habits/wording';

function changeText({ figure, before, after }: StreakChange): string {
  const size = ({ length, period }: StreakChange['before']): string =>
    figure === 'total' || before.period === after.period
      ? String(length)
      : lengthText(period, length);
  return t(`streakChanges.${figure}`, { before: size(before), after: size(after) });
}

export function StreakChanges({ changes }: { changes: StreakChange[] }): ReactElement {
  return (
    <Card gap="xs">
      {changes.map((change, place) => (
        <Column key={place}>
          {change.name !== changes[place - 1]?.name && <Text variant="label">{change.name}</Text>}
          <Text>{changeText(change)}</Text>
        </Column>
      ))}
    </Card>
  );
}

/** Asks only when some figure would change, or earlier targets would be lost. */
export async function confirmStreakChanges(
  changes: StreakChange[],
  dropsTargets = false,
): Promise<boolean> {
  if (changes.length === 0 && !dropsTargets) return true;
  const movesStreak = changes.some(({ figure }) => figure !== 'total');
  const wording = {
    title: t(movesStreak ? 'streakChanges.title' : 'streakChanges.pastTitle'),
    body: t(dropsTargets ? 'streakChanges.dropsTargets' : 'streakChanges.body'),
    details: changes.length > 0 && <StreakChanges changes={changes} />,
  };
  return confirm(wording, t('streakChanges.confirm'), 'primary');
}
