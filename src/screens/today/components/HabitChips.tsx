import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { activeHistories } from '@/application/activeHistories';
import { useJournal } from '@/application/store';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { weekdayOf, type Day } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { CHIP_GROUPS, groupOn, type ChipGroup } from '@/domain/today/groups';
import { t } from '@/i18n';
import { weekdayName } from '@/i18n/dates';
import { TabEmptyState } from '@/screens/shared/TabEmptyState';
import { space } from '@/theme/metrics';

import { HabitChip } from './HabitChip';

/** A screenful. The rest follow in the next draw. */
const FIRST_ROWS = 9;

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
  const drawn = useDeferredValue(Infinity, FIRST_ROWS * columns);
  if (histories.length === 0)
    return <TabEmptyState tab="habits" title={hasHabits ? t('habits.allArchived') : undefined} />;

  const groups = groupBy(histories, (one) => groupOn(one, pastDay ?? today));
  return (
    <>
      {CHIP_GROUPS.filter((group) => groups.has(group)).map((group) => (
        <Column key={group} testID={`chips-${group}`} gap="sm">
          <SectionLabel>{groupTitle(group, pastDay)}</SectionLabel>
          <View style={styles.grid}>
            {groups
              .get(group)
              ?.slice(0, drawn)
              .map((one) => (
                <HabitChip key={one.habit.id} history={one} pastDay={pastDay} columns={columns} />
              ))}
          </View>
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
});
