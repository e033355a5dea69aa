import type { MenuAction } from '@/components/overlays/menu';
import { t } from '@/i18n';

type Run = MenuAction['run'];

export const deleteAction = (run: Run): MenuAction => ({
  label: t('common.delete'),
  icon: 'trash',
  isDestructive: true,
  run,
});

export function archiveOrRestoreAction(
  isArchived: boolean,
  archive: Run,
  restore: Run,
): MenuAction {
  return isArchived
    ? { label: t('common.restore'), icon: 'arrow-undo', run: restore }
    : { label: t('common.archive'), icon: 'archive', run: archive };
}
