import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { showMenu, type MenuAction } from '@/components/overlays/menu';
import { t } from '@/i18n';

interface Props {
  title: string;
  onEdit(): void;
  actions: MenuAction[];
}

/** The header buttons of a record's own screen. */
export function RecordActions({ title, onEdit, actions }: Props): ReactElement {
  return (
    <>
      <IconButton icon="pencil" label={t('common.edit')} onPress={onEdit} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => showMenu(title, actions)}
      />
    </>
  );
}
