import type { View, ViewProps } from 'react-native';

export function releaseFocus(): () => void {
  const previous = document.activeElement as HTMLElement | null;
  // By the next frame, what lay under the overlay can take focus again.
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) previous?.focus({ preventScroll: true });
    });
}

export function focusOverlay(view: View): void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
}

/** react-native-web does this for buttons only, not for radios, checkboxes, switches or tabs. */
export function pressWithSpace(press: () => void): ViewProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  };
  return { onKeyDown } as ViewProps;
}

/** A click on a view with these props neither moves the focus nor selects text. */
export const LEAVES_FOCUS_ALONE = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
} as ViewProps;
