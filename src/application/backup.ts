import { backupFileName, MAX_BACKUP_BYTES } from '@/domain/backup/format';
import { createBackupWriter } from '@/domain/backup/write';
import type { OnProgress } from '@/domain/progress';
import { t } from '@/i18n';
import { services } from '@/services';
import type { OutgoingFile } from '@/services/files/types';

import { now } from './time';

/** A damaged journal still gives a file that imports, with whatever could be read. */
export function backupFile(
  onProgress: OnProgress,
  onFlaw: (flaw: 'damaged' | 'overLimit') => void,
): OutgoingFile {
  const exportedAt = now();
  return {
    name: backupFileName(exportedAt),
    mimeType: 'application/json',
    async write(put) {
      const encoder = new TextEncoder();
      let bytes = 0;
      const writer = createBackupWriter(
        (text) => {
          bytes += encoder.encode(text).length;
          put(text);
        },
        { exportedAt, standInName: (list, number) => t(`problems.recovered.${list}`, { number }) },
      );
      const { settings, isWhole } = await services.repository.exportInPages(writer.add, onProgress);
      if (!writer.finish(settings) || !isWhole) onFlaw('damaged');
      if (bytes > MAX_BACKUP_BYTES) onFlaw('overLimit');
    },
  };
}
