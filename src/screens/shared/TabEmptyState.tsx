import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { addRecord } from '@/navigation/add/addActions';
import type { ListTab } from '@/navigation/routes';
import { TAB_ICONS } from '@/navigation/tabIcons';

export function TabEmptyState({ tab, title }: { tab: ListTab; title?: string }): ReactElement {
  const hasHabits = useJournal((state) => state.habits.length > 0);
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={title ?? t(`${tab}.emptyTitle`)}
      body={t(`${tab}.emptyBody`)}
    >
      <Button icon="add" label={t(`add.${tab}`)} onPress={() => addRecord(tab)} />
      {tab === 'habits' && !hasHabits && (
        <Text variant="caption" tone="secondary" centered>
          {t('moving.hint')}
        </Text>
      )}
    </EmptyState>
  );
}
