import { confirm } from '@/components/overlays/ask';
import { t } from '@/i18n';

export function confirmDelete(
  title: string,
  body: string = t('forms.deleteBody'),
): Promise<boolean> {
  return confirm({ title, body }, t('common.delete'));
}
