import type { ReactElement } from 'react';
import { create } from 'zustand';

import { releaseFocus } from '../platform/focus';

interface Overlay {
  id: number;
  element: ReactElement;
  close(): void;
}

// Overlays are drawn in the app's own tree, not as native modals: so they can stack,
// toasts show above them, and a resize keeps them open.
export const useOverlays = create<{ stack: Overlay[] }>(() => ({ stack: [] }));

let lastId = 0;

function closeOverlays(isMeant: (overlay: Overlay) => boolean): void {
  for (const overlay of useOverlays.getState().stack.filter(isMeant)) overlay.close();
}

export const closeAllOverlays = (): void => closeOverlays(() => true);

/**
 * Opens an overlay in place of any other of the same component, and returns the function that
 * closes it. `onClosed` runs once, whichever way it goes.
 */
export function present(
  build: (close: () => void) => ReactElement,
  onClosed?: () => void,
): () => void {
  const id = ++lastId;
  const restoreFocus = releaseFocus();
  function close(): void {
    const { stack } = useOverlays.getState();
    const others = stack.filter((overlay) => overlay.id !== id);
    if (others.length === stack.length) return;
    useOverlays.setState({ stack: others });
    restoreFocus();
    onClosed?.();
  }
  const element = build(close);
  closeOverlays((overlay) => overlay.element.type === element.type);
  useOverlays.setState(({ stack }) => ({ stack: [...stack, { id, element, close }] }));
  return close;
}

/** An overlay that closes with an answer. It gives `undefined` if something else closes it. */
export function presentQuestion<Answer>(
  build: (answer: (given: Answer) => void) => ReactElement,
): Promise<Answer | undefined> {
  return new Promise((resolve) =>
    present(
      (close) =>
        build((given) => {
          resolve(given);
          close();
        }),
      () => resolve(undefined),
    ),
  );
}
