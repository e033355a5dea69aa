import { onEscape } from './escapeKey';

let listeners: (() => void)[] = [];

onEscape(() => listeners.at(-1)?.());

/** Only the latest listener hears the key. Returns a function that stops listening. */
export function onCloseKey(listener: () => void): () => void {
  listeners.push(listener);
  return () => {
    listeners = listeners.filter((other) => other !== listener);
  };
}
