export function onEscape(listener: () => void): void {
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape' && !event.isComposing) listener();
    },
    // Text fields stop key events from bubbling.
    { capture: true },
  );
}
