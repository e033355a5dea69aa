import { MAX_BACKUP_GIGABYTES, type BackupFault } from '@/domain/backup/format';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { problemText } from '@/i18n/problems';

// An id is the file's own text, and could be of any length.
const ID_CHARACTERS_SHOWN = 60;

function reason(fault: BackupFault): string {
  if (fault.kind === 'field')
    return t('refusals.faults.field', { field: fault.field, problem: problemText(fault.problem) });
  if (fault.kind === 'record') {
    const { list, place, id, field, problem } = fault;
    const record = spoken(
      t('refusals.faults.recordPlace', { list, place }),
      id && t('refusals.faults.recordId', { id: id.slice(0, ID_CHARACTERS_SHOWN) }),
      field && t('refusals.faults.recordField', { field }),
    );
    return t('refusals.faults.record', { record, problem: problemText(problem) });
  }
  return t(`refusals.faults.${fault.kind}`, {
    limit: MAX_BACKUP_GIGABYTES,
    detail: '',
    version: 0,
    ...fault,
  });
}

export const faultText = (fault: BackupFault): string =>
  t('refusals.refused', { reason: reason(fault) });
