import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useJournal } from '@/application/store';

/** Replace and Erase start every screen afresh, so that no open form can write old data back. */
export function PerJournal({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useJournal((state) => state.generation)}>{children}</Fragment>;
}
