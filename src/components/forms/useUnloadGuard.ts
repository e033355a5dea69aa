/** Asks before a browser reloads or closes the page. A device has no such moment. */
export function useUnloadGuard(_hasChanges: boolean): void {}
