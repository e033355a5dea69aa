/** Goes as soon as `Plot` is built on `PressArea`. */
export function rememberPress(_pageY: number | undefined): void {}
