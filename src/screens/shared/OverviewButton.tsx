import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { showInTab } from '@/navigation/actions';
import type { ListTab } from '@/navigation/routes';

interface Props {
  tab: ListTab;
  icon: IconName;
  label: string;
}

/** Beside the list it clears the selection; on a narrow window it opens the overview over the list. */
export function OverviewButton({ tab, icon, label }: Props): ReactElement {
  const { isSplit } = useWindowLayout();
  return (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => (isSplit ? showInTab(tab) : showInTab(tab, { name: 'Overview' }))}
    />
  );
}
