import { useIsFocused } from '@react-navigation/native';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';

import { Layer } from '@/components/layout/Layer';
import { usePane } from '@/components/layout/pane';
import { Pushed } from '@/components/layout/Pushed';
import { useCloseKey } from '@/components/platform/useCloseKey';

import { goBack } from './actions';

interface Props {
  /** Its route is in the stack. Beside the list it shows without one. */
  isOpen: boolean;
  isUnderScreen: boolean;
  children: ReactNode;
}

export const IsOverviewContext = createContext(false);

/** A tab's one overview. It costs nothing until it is first seen, and is never unmounted after. */
export function OverviewLayer({ isOpen, isUnderScreen, children }: Props): ReactElement {
  const { isBesideList } = usePane();
  const isSeen = (isOpen || isBesideList) && !isUnderScreen;
  const [wasSeen, setSeen] = useState(isSeen);
  if (isSeen && !wasSeen) setSeen(true);
  useCloseKey(goBack, useIsFocused() && isSeen && !isBesideList);
  return (
    <Layer isCovered={!isSeen}>
      <Pushed isIn={isOpen} onSwipeBack={goBack}>
        <IsOverviewContext value>{wasSeen && children}</IsOverviewContext>
      </Pushed>
    </Layer>
  );
}
