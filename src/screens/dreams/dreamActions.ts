import { deleteDream } from '@/application/dreams';
import { confirm } from '@/components/overlays/ask';
import type { MenuAction } from '@/components/overlays/menu';
import { t } from '@/i18n';
import { deleteAction } from '@/screens/shared/menuActions';

export function dreamActions(id: string): MenuAction[] {
  return [
    deleteAction(async () => {
      if (
        await confirm(
          { title: t('dreams.deleteTitle'), body: t('common.cannotUndo') },
          t('common.delete'),
        )
      )
        await deleteDream(id);
    }),
  ];
}
