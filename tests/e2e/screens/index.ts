import { habits } from './habits';
import { journal } from './journal';
import { moving } from './moving';
import { review } from './review';
import { settings } from './settings';
import { today } from './today';

export { fullJournal } from './fullJournal';
export { show } from './steps';

/** Every screen and sheet, as a path and the steps that lead on from it. */
export const SCREENS = { ...today, ...habits, ...review, ...journal, ...settings, ...moving };
