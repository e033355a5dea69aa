import { useState, type ReactElement } from 'react';

import { Note } from '@/components/common/Note';
import { t } from '@/i18n';

import { eraseData, exportData, importData, type Outcome } from '../dataFlows';
import { ActionRow, RowGroup } from './RowGroup';

type Flow = 'export' | 'import' | 'erase';

export function DataGroup(): ReactElement {
  const [last, setLast] = useState<{ flow: Flow; outcome: Outcome | undefined }>();
  const reportFor = (flow: Flow) => (outcome?: Outcome) => setLast({ flow, outcome });
  const noteFor = (flow: Flow): ReactElement | undefined =>
    last?.flow === flow
      ? last.outcome && <Note testID={`${flow}-${last.outcome.kind}`} {...last.outcome} />
      : undefined;

  function startImport(): Promise<void> {
    setLast(undefined);
    return importData(reportFor('import'));
  }

  return (
    <RowGroup title={t('settings.data')}>
      <>
        <ActionRow
          icon="share-outline"
          label={t('exporting.button')}
          note={t('exporting.note')}
          onPress={(press) => exportData(press).then(reportFor('export'))}
        />
        {noteFor('export')}
      </>
      <>
        <ActionRow
          icon="download-outline"
          label={t('importing.button')}
          note={t('importing.note')}
          onPress={startImport}
        />
        {noteFor('import')}
      </>
      <>
        <ActionRow
          isDestructive
          icon="trash-outline"
          label={t('erasing.button')}
          onPress={() => eraseData().then(reportFor('erase'))}
        />
        {noteFor('erase')}
      </>
    </RowGroup>
  );
}
