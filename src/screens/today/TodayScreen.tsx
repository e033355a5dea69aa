import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Column } from '@/components/common/Stack';
import { Page } from '@/components/layout/Page';
import { useTextRoom } from '@/components/layout/pane';
import { t } from '@/i18n';
import { showSettings } from '@/navigation/actions';
import { FloatingAdd } from '@/navigation/add/FloatingAdd';
import { TAB_ICONS } from '@/navigation/tabIcons';

import { DueTasks } from './components/DueTasks';
import { Greeting } from './components/Greeting';
import { HabitChips } from './components/HabitChips';
import { JournalPrompts } from './components/JournalPrompts';

const TWO_COLUMNS_FROM = 680;
const TWO_CHIPS_FROM = 880;

export function TodayScreen(): ReactElement {
  const room = useTextRoom();
  const hasTwoColumns = room >= TWO_COLUMNS_FROM;
  const hasTwoChips = room >= TWO_CHIPS_FROM;
  const settings = (
    <IconButton icon="settings-outline" label={t('settings.title')} onPress={showSettings} />
  );
  return (
    <>
      <Page header={{ title: t('tabs.today'), icon: TAB_ICONS.today, actions: settings }}>
        <Column gap={hasTwoColumns ? 'lg' : 'md'} style={hasTwoColumns && styles.columns}>
          <Column gap="md" style={hasTwoColumns && { flex: hasTwoChips ? 1.7 : 1.2 }}>
            <Greeting isRoomy={hasTwoChips} />
            <HabitChips columns={hasTwoChips ? 2 : 1} />
          </Column>
          <Column gap="md" grow={hasTwoColumns}>
            <JournalPrompts hasHeading={!hasTwoColumns} />
            <DueTasks />
          </Column>
        </Column>
      </Page>
      <FloatingAdd tab="today" />
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'flex-start' } });
