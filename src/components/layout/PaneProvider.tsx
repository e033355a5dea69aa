import type { ReactElement, ReactNode } from 'react';

import { PaneContext, paneOf, type PaneSide } from './pane';

interface Props {
  width: number;
  side?: PaneSide;
  children: ReactNode;
}

/** A component of its own, so that screens are drawn again only when their room has changed. */
export function PaneProvider({ width, side, children }: Props): ReactElement {
  return <PaneContext value={paneOf(width, side)}>{children}</PaneContext>;
}
