export function forgetLocation(): void {
  history.replaceState(null, '', '/');
}
