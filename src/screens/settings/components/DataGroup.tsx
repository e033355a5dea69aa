import { useState, type ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Note } from '@/components/common/Note';
import { t } from '@/i18n';

import { eraseData, exportCsv, exportData, type Outcome } from '../dataFlows';
import { importData } from '../importFlow';
import { useMoment } from '../useMoment';
import { OutcomeNote, type Flow } from './OutcomeNote';
import { ActionRow, RowGroup } from './RowGroup';

export function DataGroup(): ReactElement {
  const lastExport = useMoment(useJournal((state) => state.settings.lastExportAt));
  const isDamaged = useJournal((state) => state.isDamaged);
  const mayBeCleared = useJournal((state) => state.mayBeCleared);
  const [last, setLast] = useState<{ flow: Flow; outcome: Outcome | undefined }>();

  /** Takes the last result away, and gives the function that shows the next. */
  function begin(flow: Flow): (outcome?: Outcome) => void {
    setLast(undefined);
    return (outcome) => setLast({ flow, outcome });
  }
  const noteFor = (flow: Flow): ReactElement | undefined =>
    last?.flow === flow
      ? last.outcome && <OutcomeNote flow={flow} outcome={last.outcome} />
      : undefined;

  return (
    <RowGroup title={t('settings.data')}>
      <>
        {isDamaged && <Note testID="journal-damaged" kind="error" text={t('settings.damaged')} />}
        <ActionRow
          icon="share-outline"
          label={t('exporting.button')}
          status={lastExport ? t('exporting.last', { when: lastExport }) : t('exporting.never')}
          note={t('exporting.note')}
          onPress={(press) => exportData(press).then(begin('export'))}
        />
        {noteFor('export')}
        {mayBeCleared && <Note text={t('settings.mayBeCleared')} />}
      </>
      <>
        <ActionRow
          icon="download-outline"
          label={t('importing.button')}
          note={t('importing.note')}
          onPress={() => importData(begin('import'))}
        />
        {noteFor('import')}
      </>
      <>
        <ActionRow
          icon="grid-outline"
          label={t('csv.button')}
          note={t('csv.note')}
          onPress={(press) => exportCsv(press).then(begin('csv'))}
        />
        {noteFor('csv')}
      </>
      <>
        <ActionRow
          isDestructive
          icon="trash-outline"
          label={t('erasing.button')}
          onPress={() => eraseData().then(begin('erase'))}
        />
        {noteFor('erase')}
      </>
    </RowGroup>
  );
}
