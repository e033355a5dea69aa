import { dateOf } from '@/domain/datetime';
import { distinctlyNamed } from '@/domain/imports/plan';
import { CSV_HEADER, csvRows } from '@/domain/imports/tables/ownCsv';
import { progressThrough, type OnProgress } from '@/domain/progress';
import { services } from '@/services';
import type { OutgoingFile } from '@/services/files/types';

import { countsOf, restsOf } from './selectors';
import { useJournal } from './store';
import { catchUp } from './time';

export function csvFile(onProgress?: OnProgress): OutgoingFile {
  return {
    name: `dream-journal-habits-${dateOf(catchUp())}.csv`,
    mimeType: 'text/csv',
    async write(put) {
      const state = useJournal.getState();
      const advance = progressThrough(state.habits.length, onProgress);
      put(CSV_HEADER);
      for (const habit of distinctlyNamed(state.habits)) {
        const notes = await services.repository.list('habitNotes', {
          where: { habitId: habit.id },
        });
        put(
          csvRows(
            habit,
            { counts: countsOf(state, habit.id), rests: restsOf(state, habit.id), notes },
            state.today,
          ),
        );
        advance(1);
      }
    },
  };
}
