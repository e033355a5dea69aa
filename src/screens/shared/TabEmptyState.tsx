import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { t } from '@/i18n';
import { addRecord } from '@/navigation/add/addActions';
import type { ListTab } from '@/navigation/routes';
import { TAB_ICONS } from '@/navigation/tabIcons';

export function TabEmptyState({ tab, title }: { tab: ListTab; title?: string }): ReactElement {
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={title ?? t(`${tab}.emptyTitle`)}
      body={t(`${tab}.emptyBody`)}
    >
      <Button icon="add" label={t(`add.${tab}`)} onPress={() => addRecord(tab)} />
    </EmptyState>
  );
}
