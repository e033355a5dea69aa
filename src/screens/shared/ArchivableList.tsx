import type { ReactElement, ReactNode } from 'react';

import { t } from '@/i18n';
import type { ListTab } from '@/navigation/routes';
import { useSelection } from '@/navigation/selection';
import { TAB_ICONS } from '@/navigation/tabIcons';

import { FoldingList } from './FoldingList';
import { TabEmptyState } from './TabEmptyState';

interface Props<Item> {
  tab: ListTab;
  records: readonly Item[];
  actions?: ReactNode;
  renderRow(record: Item, isSelected: boolean): ReactElement;
}

export function ArchivableList<Item extends { id: string; archived: boolean }>({
  tab,
  records,
  actions,
  renderRow,
}: Props<Item>): ReactElement {
  const selection = useSelection();
  const archived = records.filter((record) => record.archived);
  return (
    <FoldingList
      header={{ title: t(`tabs.${tab}`), icon: TAB_ICONS[tab], actions }}
      shown={records.filter((record) => !record.archived)}
      folded={archived}
      foldLabel={t('common.archivedSection', { count: archived.length })}
      selection={selection}
      ListEmptyComponent={<TabEmptyState tab={tab} />}
      renderRow={(record) => renderRow(record, record.id === selection.selectedId)}
    />
  );
}
