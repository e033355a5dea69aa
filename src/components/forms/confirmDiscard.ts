import { t } from '@/i18n';

import { confirm } from '../overlays/ask';

export function confirmDiscard(): Promise<boolean> {
  return confirm(
    {
      title: t('forms.discardTitle'),
      body: t('forms.discardBody'),
      cancelLabel: t('forms.keepEditing'),
    },
    t('forms.discard'),
  );
}
