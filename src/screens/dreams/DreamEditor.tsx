import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { checkDream, discardDraft, saveDream } from '@/application/dreams';
import { useRecordId } from '@/application/ids';
import { useDrafts } from '@/application/queries/dreams';
import { now } from '@/application/time';
import { Note } from '@/components/common/Note';
import { PickerField } from '@/components/forms/PickerField';
import { SegmentsField } from '@/components/forms/Segments';
import { TagField } from '@/components/forms/TagField';
import { TextField } from '@/components/forms/TextField';
import { Toggle } from '@/components/forms/Toggle';
import { useForm } from '@/components/forms/useForm';
import { dateOf } from '@/domain/datetime';
import type { DreamEntry } from '@/domain/dreams/entries';
import { dreamToForm, NEW_DREAM_DRAFT, type DreamForm } from '@/domain/dreams/form';
import { ELEMENT_KINDS, ONE_TO_FIVE } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { showRecord } from '@/navigation/actions';
import { EditorPage } from '@/screens/shared/EditorPage';

import { EmotionsField } from './components/EmotionsField';
import { useAutosave } from './useAutosave';

interface Props {
  entry: DreamEntry | undefined;
  draftId: string;
  storedDraft: DreamForm | undefined;
}

function DreamFields({ entry, draftId, storedDraft }: Props): ReactElement {
  const id = useRecordId(entry?.dream.id);
  const [opened] = useState(() => ({ on: dateOf(now()), draft: storedDraft }));
  const form = useForm({
    initial: dreamToForm(entry, opened.on),
    draft: opened.draft,
    check: (values) => checkDream(values, id, entry),
    save: (dream) => saveDream(dream, draftId),
    onSaved: () => showRecord('dreams', id),
  });
  useAutosave(draftId, form);

  return (
    <EditorPage
      title={t(entry ? 'dreams.editTitle' : 'dreams.newTitle')}
      form={form}
      onDiscard={() => discardDraft(draftId)}
    >
      {opened.draft && <Note text={t('dreams.draftRestored')} />}
      <TextField label={t('dreams.title')} {...form.field('title')} />
      <TextField
        multiline
        label={t('dreams.text')}
        style={styles.narrative}
        {...form.field('text')}
      />
      <PickerField mode="date" label={t('dates.date')} {...form.field('date')} />
      {ELEMENT_KINDS.map((kind) => (
        <TagField key={kind} label={t(`dreams.kinds.${kind}`)} {...form.field(kind)} />
      ))}
      <EmotionsField {...form.field('intensities')} />
      <SegmentsField
        label={t('dreams.vividness')}
        options={ONE_TO_FIVE}
        labelOf={String}
        {...form.field('vividness')}
      />
      <Toggle label={t('dreams.lucid')} {...form.field('lucid')} />
      <Toggle label={t('dreams.recurring')} {...form.field('recurring')} />
      <TextField multiline label={t('dreams.reflection')} {...form.field('reflection')} />
    </EditorPage>
  );
}

export function DreamEditor({ entry }: { entry?: DreamEntry }): ReactElement | null {
  const draftId = entry?.dream.id ?? NEW_DREAM_DRAFT;
  const drafts = useDrafts();
  if (!drafts) return null;
  return (
    <DreamFields
      entry={entry}
      draftId={draftId}
      storedDraft={drafts.find(({ id }) => id === draftId)?.form}
    />
  );
}

const styles = StyleSheet.create({ narrative: { minHeight: 180 } });
