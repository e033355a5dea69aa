import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useJournal } from '@/application/store';
import { IconButton } from '@/components/common/IconButton';
import { Column } from '@/components/common/Stack';
import { Page } from '@/components/layout/Page';
import { useContentWidth, useTextRoom } from '@/components/layout/pane';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { showSettings } from '@/navigation/actions';
import { HeaderAdd } from '@/navigation/add/HeaderAdd';
import { TAB_ICONS } from '@/navigation/tabIcons';
import { ExportCard } from '@/screens/settings/components/ExportCard';
import { space } from '@/theme/metrics';

import { DayColumn } from './components/DayColumn';
import { DueTasks } from './components/DueTasks';
import { JournalCards } from './components/JournalCards';
import { RecentWeeks } from './components/RecentWeeks';
import { usePastDay } from './usePastDay';

const TWO_COLUMNS_FROM = 680;
const SIDE_SHARE = 0.34;
const LEAST_SIDE_ROOM = 280;

export function TodayScreen(): ReactElement {
  const [width, room] = [useContentWidth(), useTextRoom()];
  const hasTwoColumns = room >= TWO_COLUMNS_FROM;
  const sideWidth = Math.round(width * Math.max(SIDE_SHARE, LEAST_SIDE_ROOM / room));
  // The chips are drawn first, and what lies beside or below them a moment later.
  const hasDrawnChips = useDeferredValue(true, false);
  const today = useJournal((state) => state.today);
  const [pastDay, showDay] = usePastDay();
  // The header never scrolls away, so an earlier day cannot pass for today.
  const named =
    pastDay === undefined
      ? { title: t('tabs.today'), icon: TAB_ICONS.today }
      : ({ title: fullDay(pastDay, today, 'short'), icon: 'calendar' } as const);
  const actions = (
    <>
      <HeaderAdd />
      <IconButton icon="settings-outline" label={t('settings.title')} onPress={showSettings} />
    </>
  );
  return (
    <Page header={{ ...named, actions }}>
      <Column gap="md" style={hasTwoColumns && styles.columns}>
        <DayColumn
          width={hasTwoColumns ? width - sideWidth - space.md : width}
          hasJournalButtons={!hasTwoColumns}
          pastDay={pastDay}
          onShowDay={showDay}
        />
        {hasDrawnChips && (
          <Column gap="snug" grow={hasTwoColumns}>
            {hasTwoColumns && <JournalCards />}
            <ExportCard />
            {hasTwoColumns && <RecentWeeks width={sideWidth} />}
            <DueTasks />
          </Column>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'flex-start' } });
