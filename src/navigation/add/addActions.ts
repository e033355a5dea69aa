import type { MenuAction } from '@/components/overlays/menu';
import { t } from '@/i18n';
import { writeDream } from '@/screens/dreams/writeDream';
import { showMoodLog } from '@/screens/mood/MoodLogSheet';

import { showInTab } from '../actions';
import type { ListTab } from '../routes';
import { TAB_ICONS } from '../tabIcons';

export function addRecord(tab: ListTab): void {
  if (tab === 'mood') showMoodLog();
  else if (tab === 'dreams') writeDream();
  else showInTab(tab, { name: 'New' });
}

export function addActions(): MenuAction[] {
  return [
    ...(['habits', 'mood', 'dreams'] as const).map((tab) => ({
      label: t(`add.${tab}`),
      icon: TAB_ICONS[tab],
      run: () => addRecord(tab),
    })),
    { label: t('add.task'), icon: 'checkbox', run: () => showInTab('values', { name: 'NewTask' }) },
  ];
}
