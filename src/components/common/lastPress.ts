let lastY: number | undefined;

/** Toasts use this to stay away from the finger, which may be about to tap the same place again. */
export const lastPressY = (): number | undefined => lastY;

export function rememberPress(pageY: number | undefined): void {
  lastY = pageY;
}
