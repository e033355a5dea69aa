import { FILE_NAME } from '../repository/sqlite/openFile';

// In a browser, expo-sqlite cannot rename a file. So a damaged one keeps its name, and the journal
// moves on to the next.
const KEY = 'journal-files-set-aside';

export const countAside = (): number => Number(localStorage.getItem(KEY));

export const setCountAside = (count: number): void => localStorage.setItem(KEY, String(count));

export const nameAfter = (setAside: number): string =>
  setAside > 0 ? `${setAside}-${FILE_NAME}` : FILE_NAME;
