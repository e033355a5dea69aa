import { isBlank } from '../text';
import { BackupError, MAX_NESTING } from './format';

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\[]{}'].map(
  (mark) => mark.charCodeAt(0),
);

/** Checked before parsing, since a file of nothing but brackets could exhaust the parser. */
function nestsTooDeep(bytes: Uint8Array): boolean {
  let depth = 0;
  let inString = false;
  for (let place = 0; place < bytes.length; place++) {
    const byte = bytes[place];
    if (byte === QUOTE) inString = !inString;
    else if (inString) place += Number(byte === BACKSLASH);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if ((byte === OPEN_LIST || byte === OPEN_OBJECT) && ++depth > MAX_NESTING) return true;
  }
  return false;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError({ kind: 'notUtf8' });
  }
}

export function decodeJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  if (isBlank(text)) throw new BackupError({ kind: 'empty' });
  if (nestsTooDeep(bytes)) throw new BackupError({ kind: 'tooDeep' });
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError({ kind: 'notJson', detail: (error as Error).message });
  }
}
