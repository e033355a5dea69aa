import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { activeHistories } from '@/application/activeHistories';
import { useJournal } from '@/application/store';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { weekdayOf, type Day } from '@/domain/calendar';
import { chunksOf, groupBy, sum } from '@/domain/collections';
import { CHIP_GROUPS, groupOn, type ChipGroup } from '@/domain/today/groups';
import { t } from '@/i18n';
import { weekdayName } from '@/i18n/dates';
import { TabEmptyState } from '@/screens/shared/TabEmptyState';
import { space } from '@/theme/metrics';

import { ChipBlock } from './ChipBlock';

/** About a screenful. One is drawn first, and the rest a moment later. */
const BLOCK = 16;

const groupTitle = (group: ChipGroup, pastDay: Day | undefined): string =>
  pastDay === undefined
    ? t(`today.groups.${group}`)
    : t(`today.pastGroups.${group}`, { weekday: weekdayName(weekdayOf(pastDay), 'long') });

interface Props {
  columns: number;
  pastDay: Day | undefined;
}

export function HabitChips({ columns, pastDay }: Props): ReactElement {
  const today = useJournal((state) => state.today);
  const histories = useJournal(activeHistories);
  const hasHabits = useJournal((state) => state.habits.length > 0);
  const drawn = useDeferredValue(Infinity, BLOCK);
  if (histories.length === 0)
    return <TabEmptyState tab="habits" title={hasHabits ? t('habits.allArchived') : undefined} />;

  const groups = groupBy(histories, (one) => groupOn(one, pastDay ?? today));
  const members = CHIP_GROUPS.map((group) => groups.get(group) ?? []);
  const sections = CHIP_GROUPS.map((group, place) => {
    const above = sum(members.slice(0, place).map(({ length }) => length));
    const blocks = chunksOf(members[place] ?? [], BLOCK)
      .map((chips, block) => ({ chips, start: above + block * BLOCK }))
      .filter(({ start }) => start < drawn);
    if (blocks.length === 0) return null;
    return (
      <Column key={group} testID={`chips-${group}`} gap="sm">
        <SectionLabel>{groupTitle(group, pastDay)}</SectionLabel>
        <View style={styles.grid}>
          {blocks.map(({ chips, start }, block) => (
            <ChipBlock
              key={block}
              histories={chips}
              pastDay={pastDay}
              columns={columns}
              isFarDown={start >= 2 * BLOCK}
            />
          ))}
        </View>
      </Column>
    );
  });
  return <>{sections}</>;
}

const styles = StyleSheet.create({ grid: { margin: -space.xs } });
