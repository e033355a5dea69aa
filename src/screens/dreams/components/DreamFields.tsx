import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { discardDraft } from '@/application/dreams';
import { Note } from '@/components/common/Note';
import { PickerField } from '@/components/forms/PickerField';
import { SegmentsField } from '@/components/forms/Segments';
import { TagField } from '@/components/forms/TagField';
import { TextField } from '@/components/forms/TextField';
import { Toggle } from '@/components/forms/Toggle';
import { usePane } from '@/components/layout/pane';
import { ELEMENT_KINDS, ONE_TO_FIVE } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { EditorPage } from '@/screens/shared/EditorPage';

import { DraftLinks } from './DraftLinks';
import { EmotionsField } from './EmotionsField';
import type { DreamEditing } from '../useDreamForm';

export function DreamFields({ form, isNew, draftId, isFromDraft }: DreamEditing): ReactElement {
  const { isBesideList } = usePane();
  return (
    <EditorPage
      title={t(isNew ? 'dreams.newTitle' : 'dreams.editTitle')}
      form={form}
      onDiscard={() => discardDraft(draftId)}
    >
      {isNew && !isBesideList && <DraftLinks />}
      {isFromDraft && <Note text={t('dreams.draftRestored')} />}
      <TextField label={t('dreams.title')} {...form.field('title')} />
      <TextField
        multiline
        label={t('dreams.text')}
        autoFocus={isNew && !isFromDraft}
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

const styles = StyleSheet.create({ narrative: { minHeight: 180 } });
