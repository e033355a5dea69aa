const BROWSER_DEFAULT_SIZE = 16;

/** The browser's font-size setting stands in for a device's text size. */
export const MANUAL_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE;

export function useTextScale(): number {
  return MANUAL_TEXT_SCALE;
}
