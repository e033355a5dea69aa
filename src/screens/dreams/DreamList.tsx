import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ListPage } from '@/components/layout/Page';
import { t } from '@/i18n';
import { useSelection } from '@/navigation/selection';
import { TAB_ICONS } from '@/navigation/tabIcons';
import { OverviewButton } from '@/screens/shared/OverviewButton';
import { TabEmptyState } from '@/screens/shared/TabEmptyState';

import { DraftLinks } from './components/DraftLinks';
import { DreamRow } from './components/DreamRow';
import { DreamSearch } from './components/DreamSearch';
import { useDreamList } from './useDreamList';

export function DreamList(): ReactElement {
  const { entries, hasDreams, filter, changeFilter, prepareSearch, readMore } = useDreamList();
  const { selectedId } = useSelection();
  const empty = hasDreams ? (
    <EmptyState icon="search" body={t('dreams.noMatches')} />
  ) : (
    <TabEmptyState tab="dreams" />
  );
  const actions = hasDreams && (
    <OverviewButton tab="dreams" icon="stats-chart" label={t('insights.title')} />
  );
  return (
    <ListPage
      header={{ title: t('tabs.dreams'), icon: TAB_ICONS.dreams, actions }}
      toolbar={
        hasDreams && <DreamSearch filter={filter} onChange={changeFilter} onFocus={prepareSearch} />
      }
      scrollsToTopOn={filter}
      data={entries}
      keyExtractor={({ dream }) => dream.id}
      renderItem={({ item }) => <DreamRow entry={item} isSelected={item.dream.id === selectedId} />}
      onEndReached={readMore}
      ListHeaderComponent={DraftLinks}
      ListEmptyComponent={entries && empty}
    />
  );
}
