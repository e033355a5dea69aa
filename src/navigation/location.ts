/** A remounted navigator starts on Today by itself; only a browser remembers an address. */
export function forgetLocation(): void {}
