import type { ReactNode } from 'react';

import type { PushedProps } from './Pushed';

/** A browser's screens do not slide, and it has its own swipe back. */
export function Pushed({ children }: PushedProps): ReactNode {
  return children;
}
