import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import type { CountedList } from '@/domain/backup/facts';
import type { IsoDateTime } from '@/domain/datetime';
import { t } from '@/i18n';

import { useMoment } from '../useMoment';
import { FileTable } from './CountsTable';

interface Offer {
  exportedAt: IsoDateTime;
  inFile: Record<CountedList, number>;
  isBesideDamage?: boolean;
  /** Resolves to false when the sheet should stay for another try. */
  onRestore(): Promise<boolean>;
}

function RestoreSheet({
  exportedAt,
  inFile,
  isBesideDamage,
  onRestore,
  onClose,
}: Offer & { onClose(): void }): ReactElement {
  const when = useMoment(exportedAt);
  return (
    <Sheet
      title={t('importing.restoreTitle')}
      subtitle={t('importing.exported', { when })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.restore')}
          onPress={async () => (await onRestore()) && onClose()}
        />
      }
    >
      {isBesideDamage && <Note text={t('importing.besideDamage')} />}
      <FileTable inFile={inFile} />
    </Sheet>
  );
}

/** For a device with nothing to merge into: its journal is empty or damaged. */
export function showRestoreOffer(offer: Offer, onClosed?: () => void): void {
  present((close) => <RestoreSheet {...offer} onClose={close} />, onClosed);
}
