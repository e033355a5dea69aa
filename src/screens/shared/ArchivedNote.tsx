import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { t } from '@/i18n';

export function ArchivedNote({
  text,
  onRestore,
}: {
  text: string;
  onRestore(): unknown;
}): ReactElement {
  return (
    <Note text={text}>
      <Button kind="secondary" label={t('common.restore')} onPress={onRestore} />
    </Note>
  );
}
