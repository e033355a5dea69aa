import type { ReactElement } from 'react';
import { create } from 'zustand';

import { releaseFocus } from '../platform/focus';

interface Overlay {
  id: number;
  element: ReactElement;
}

// Overlays are drawn in the app's own tree, not as native modals: so they can stack,
// toasts show above them, and a resize keeps them open.
export const useOverlays = create<{ stack: Overlay[] }>(() => ({ stack: [] }));

let lastId = 0;

/** Returns the function that closes it. */
export function present(build: (close: () => void) => ReactElement): () => void {
  const id = ++lastId;
  const restoreFocus = releaseFocus();
  const close = (): void => {
    useOverlays.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.id !== id) }));
    restoreFocus();
  };
  const element = build(close);
  // A double tap must not open the same thing twice.
  useOverlays.setState(({ stack }) => ({
    stack: [...stack.filter((overlay) => overlay.element.type !== element.type), { id, element }],
  }));
  return close;
}

/** An overlay that closes with an answer. */
export function presentQuestion<Answer>(
  build: (answer: (given: Answer) => void) => ReactElement,
): Promise<Answer> {
  return new Promise((resolve) =>
    present((close) =>
      build((given) => {
        close();
        resolve(given);
      }),
    ),
  );
}
