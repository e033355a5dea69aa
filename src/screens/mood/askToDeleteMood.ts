import { deleteMood } from '@/application/mood';
import { confirm } from '@/components/overlays/ask';
import { t } from '@/i18n';

export async function askToDeleteMood(id: string): Promise<boolean> {
  return (
    (await confirm(
      { title: t('mood.deleteTitle'), body: t('common.cannotUndo') },
      t('common.delete'),
    )) && deleteMood(id)
  );
}
