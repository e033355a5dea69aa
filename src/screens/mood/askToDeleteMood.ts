import { deleteMood } from '@/application/mood';
import { t } from '@/i18n';
import { confirmDelete } from '@/screens/shared/confirmDelete';

export async function askToDeleteMood(id: string): Promise<boolean> {
  return (await confirmDelete(t('mood.deleteTitle'))) && deleteMood(id);
}
