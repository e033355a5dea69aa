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
import { SearchProgress } from './components/SearchProgress';
import { useDreamList } from './useDreamList';

export function DreamList(): ReactElement {
  const { selectedId, topRoute } = useSelection();
  const { dreams, hasDreams, filter, changeFilter, readMore } = useDreamList(selectedId);
  const empty = hasDreams ? (
    <EmptyState icon="search" body={t('dreams.noMatches')} />
  ) : (
    <TabEmptyState tab="dreams" />
  );
  const actions = hasDreams && (
    <>
      <SearchProgress />
      <OverviewButton tab="dreams" icon="stats-chart" label={t('insights.title')} />
    </>
  );
  return (
    <ListPage
      header={{ title: t('tabs.dreams'), icon: TAB_ICONS.dreams, actions }}
      toolbar={hasDreams && <DreamSearch filter={filter} onChange={changeFilter} />}
      scrollsToTopOn={filter}
      selectedKey={selectedId}
      revealsOn={topRoute}
      data={dreams}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DreamRow dream={item} isSelected={item.id === selectedId} />}
      onEndReached={readMore}
      ListHeaderComponent={DraftLinks}
      ListEmptyComponent={dreams && empty}
    />
  );
}
