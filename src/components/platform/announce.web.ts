/** A browser reads out the roles `alert` and `status` by itself. */
export function announce(_text: string): void {}
