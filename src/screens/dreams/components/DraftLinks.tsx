import type { ReactElement } from 'react';

import { useDrafts } from '@/application/queries/dreams';
import { LinkCard } from '@/components/common/LinkCard';
import { Column } from '@/components/common/Stack';
import { headlineOf } from '@/domain/dreams/entries';
import { NEW_DREAM_DRAFT } from '@/domain/dreams/form';
import { t } from '@/i18n';
import { editRecord, showInTab } from '@/navigation/actions';
import { useSelection } from '@/navigation/selection';

/** The way back to drafts that were left when the app closed. */
export function DraftLinks(): ReactElement {
  const { topRoute, selectedId } = useSelection();
  const beingEdited = topRoute === 'New' ? NEW_DREAM_DRAFT : topRoute === 'Edit' && selectedId;
  const drafts = (useDrafts() ?? []).filter(({ id }) => id !== beingEdited);
  return (
    <Column gap="sm">
      {drafts.map(({ id, form }) => (
        <LinkCard
          key={id}
          icon="create"
          title={t('dreams.draft')}
          subtitle={headlineOf(form)}
          onPress={() =>
            id === NEW_DREAM_DRAFT ? showInTab('dreams', { name: 'New' }) : editRecord('dreams', id)
          }
        />
      ))}
    </Column>
  );
}
