import { deleteDream } from '@/application/dreams';
import type { MenuAction } from '@/components/overlays/menu';
import { t } from '@/i18n';
import { confirmDelete } from '@/screens/shared/confirmDelete';
import { deleteAction } from '@/screens/shared/menuActions';

async function askToDelete(id: string): Promise<void> {
  if (await confirmDelete(t('dreams.deleteTitle'))) await deleteDream(id);
}

export const dreamActions = (id: string): MenuAction[] => [deleteAction(() => askToDelete(id))];
