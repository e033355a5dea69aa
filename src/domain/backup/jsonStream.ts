import { JSONParser, TokenType } from '@streamparser/json';

import { BackupError } from './format';

const MAX_NESTING = 32;
// Bounds on one record, which has to fit in memory. No record that a person typed comes near them.
const MAX_TOKENS = 1_000_000;
const MAX_CHARACTERS = 128 * 1024 * 1024;
const CHARACTERS_QUOTED = 40;

interface Listener {
  /** Hears each member of the top-level object once it has ended. A list comes without its items. */
  onMember(key: string, value: unknown): void;
  onItems(key: string, items: unknown[]): void;
}

interface JsonStream {
  write(text: string): void;
  end(): void;
}

/** The place after the first character of the next match. */
function placeAfter(pattern: RegExp, text: string, from: number): number | undefined {
  pattern.lastIndex = from;
  const found = pattern.exec(text);
  return found ? found.index + 1 : undefined;
}

/** Text that follows a record parses like this only if it is a run of whole records. */
function parseRun(text: string): unknown[] | undefined {
  try {
    return JSON.parse(`[{}${text}]`).slice(1);
  } catch {
    return undefined;
  }
}

/**
 * Reads an object of long lists, piece by piece. The streaming parser follows the document and finds
 * every syntax error. The records themselves are built by `JSON.parse`, whole runs at a time: it is
 * many times faster, and the streaming parser drops U+FEFF from text.
 */
export function createJsonStream({ onMember, onItems }: Listener): JsonStream {
  const parser = new JSONParser({ paths: ['$.*', '$.*.*'], keepStack: false });
  let [depth, tokens, characters] = [0, 0, 0];
  let hasBegun = false;
  let lastText = '';
  let openRecord: string | undefined;
  /** The list in which a record has just ended. */
  let betweenRecordsOf: string | undefined;

  parser.onToken = ({ token, value }) => {
    if (!hasBegun && token !== TokenType.LEFT_BRACE) throw new BackupError({ kind: 'notBackup' });
    hasBegun = true;
    if (token === TokenType.STRING) lastText = String(value);
    if (token === TokenType.LEFT_BRACE && depth === 2) openRecord = '{';
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > MAX_NESTING) throw new BackupError({ kind: 'tooDeep' });
    if (++tokens > MAX_TOKENS) throw new BackupError({ kind: 'hugeRecord' });
  };

  parser.onValue = ({ value, key, parent, stack }) => {
    const record = openRecord;
    openRecord = undefined;
    if (stack.length > 1 && !Array.isArray(parent)) return;
    [tokens, characters] = [0, 0];
    if (!Array.isArray(parent)) return onMember(String(key), value);
    parent.pop();
    const list = String(stack[1]?.key);
    if (record) betweenRecordsOf = list;
    onItems(list, [record ? JSON.parse(record) : value]);
  };

  parser.onError = (error) => {
    if (error instanceof BackupError) throw error;
    const detail = lastText.slice(-CHARACTERS_QUOTED) || '{';
    throw new BackupError(hasBegun ? { kind: 'notJson', detail } : { kind: 'notBackup' });
  };

  /** A piece has no brace before its end, so a record can only begin or end there. */
  function follow(piece: string): string | undefined {
    characters += piece.length;
    if (characters > MAX_CHARACTERS) throw new BackupError({ kind: 'hugeRecord' });
    if (openRecord) openRecord += piece;
    betweenRecordsOf = undefined;
    parser.write(piece);
    return betweenRecordsOf;
  }

  return {
    write(text) {
      let triedUpTo = 0;
      for (let place = 0; place < text.length;) {
        const pieceEnd = placeAfter(/[{}]/g, text, place) ?? text.length;
        const list = follow(text.slice(place, pieceEnd));
        place = pieceEnd;
        if (list === undefined || place < triedUpTo) continue;

        triedUpTo = placeAfter(/\}\s*\]/g, text, place - 1) ?? text.lastIndexOf('}') + 1;
        const run = parseRun(text.slice(place, triedUpTo));
        if (!run) continue;
        onItems(list, run);
        place = triedUpTo;
      }
    },

    end() {
      if (parser.isEnded) return;
      if (hasBegun) throw new BackupError({ kind: 'cutShort' });
      parser.end();
      throw new BackupError({ kind: 'empty' });
    },
  };
}
