import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { showInTab } from '@/navigation/actions';
import type { ListTab } from '@/navigation/routes';
import { useReviewSpan } from '@/navigation/useReviewSpan';

interface Props {
  /** The overview of Values has no path: it only fills a tablet's right pane. */
  tab: Exclude<ListTab, 'values'>;
  icon: IconName;
  label: string;
}

/** Brings up the overview as it was left, closing whatever is open over it. */
export function OverviewButton({ tab, icon, label }: Props): ReactElement {
  const [span, showSpan] = useReviewSpan();
  return (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => (tab === 'habits' ? showSpan(span) : showInTab(tab, { name: 'Overview' }))}
    />
  );
}
