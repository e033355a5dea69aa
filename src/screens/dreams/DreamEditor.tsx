import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useDrafts, type ListedDraft } from '@/application/queries/dreams';
import type { DreamEntry } from '@/domain/dreams/entries';

import { DreamFields } from './components/DreamFields';
import { useDreamForm } from './useDreamForm';
import { isRequested, newDreamRequests } from './writeDream';

interface Props {
  drafts: ListedDraft[];
}

function StoredDream({ drafts, entry }: Props & { entry: DreamEntry }): ReactElement {
  return (
    <DreamFields {...useDreamForm(entry, () => drafts.find(({ id }) => id === entry.dream.id))} />
  );
}

/** When another new dream is asked for, this one is left as a draft and makes way. */
function NewDream({ drafts, onMakeWay }: Props & { onMakeWay(): void }): ReactElement {
  const editing = useDreamForm(undefined, () =>
    drafts.findLast(({ id, isNew, form }) => isNew && isRequested(id, form.date)),
  );
  const onRequest = useEffectEvent(async () => {
    if (isRequested(editing.draftId, editing.form.values.date)) return;
    if (await editing.saveDraftNow()) onMakeWay();
  });
  useEffect(() => newDreamRequests.subscribe(() => onRequest()), []);
  return <DreamFields {...editing} />;
}

export function DreamEditor({ entry }: { entry?: DreamEntry }): ReactElement | null {
  const drafts = useDrafts();
  const [dreamsBegun, setDreamsBegun] = useState(1);
  if (!drafts) return null;
  return entry ? (
    <StoredDream drafts={drafts} entry={entry} />
  ) : (
    <NewDream key={dreamsBegun} drafts={drafts} onMakeWay={() => setDreamsBegun(dreamsBegun + 1)} />
  );
}
