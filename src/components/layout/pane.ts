import { createContext, use } from 'react';

import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

/** The room a screen has. Screens size themselves to this, never to the window. */
export interface Pane {
  width: number;
  gutters: { paddingLeft: number; paddingRight: number };
  /** The list is in view, so a record needs no Back button. */
  isBesideList: boolean;
}

export type PaneSide = 'whole' | 'left' | 'right';

const WIDE_PANE = 700;

export function paneOf(width: number, side: PaneSide = 'whole'): Pane {
  const outer = width >= WIDE_PANE ? space.lg : space.md;
  return {
    width,
    gutters: {
      paddingLeft: side === 'right' ? space.snug : outer,
      paddingRight: side === 'left' ? space.snug : outer,
    },
    isBesideList: side === 'right',
  };
}

export const PaneContext = createContext<Pane>(paneOf(0));
export const usePane = (): Pane => use(PaneContext);

export function useContentWidth(): number {
  const { width, gutters } = usePane();
  return width - gutters.paddingLeft - gutters.paddingRight;
}

/** The content width as text feels it: half as much when text is twice the size. */
export function useTextRoom(): number {
  return useContentWidth() / useTextScale();
}
