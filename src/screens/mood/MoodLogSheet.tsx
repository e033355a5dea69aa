import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordId } from '@/application/ids';
import { checkMood, saveMood } from '@/application/mood';
import { useKnownTriggers } from '@/application/queries/mood';
import { showToast } from '@/application/toasts';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { AnyOf } from '@/components/forms/Choices';
import { FormSheet } from '@/components/forms/FormSheet';
import { PickerField } from '@/components/forms/PickerField';
import { TagField } from '@/components/forms/TagField';
import { TextField } from '@/components/forms/TextField';
import { useForm } from '@/components/forms/useForm';
import { present } from '@/components/overlays/overlays';
import { toggled } from '@/domain/collections';
import { moodToForm, type MoodForm } from '@/domain/mood/form';
import type { MoodEntry } from '@/domain/records/types';
import { t } from '@/i18n';
import { emotionOptions } from '@/screens/shared/emotions';
import { useTextScale } from '@/theme/textScale';

import { askToDeleteMood } from './askToDeleteMood';
import { LevelField } from './components/LevelField';

interface Props {
  entry: MoodEntry | undefined;
  /** The face that was tapped to open the sheet. */
  level?: number;
  onClose(): void;
}

function MoodLogSheet({ entry, level, onClose }: Props): ReactElement {
  const id = useRecordId(entry?.id);
  const form = useForm<MoodForm, MoodEntry>({
    initial: (moment) => moodToForm(entry, moment),
    draft: level === undefined ? undefined : { level },
    check: (values, begunAt) => checkMood(values, { id, stored: entry, begunAt }),
    save: (mood) => saveMood(mood, entry),
    onSaved() {
      onClose();
      if (!entry) showToast({ message: t('mood.saved') });
    },
  });
  const emotions = form.field('emotions');
  const half = [styles.half, { flexBasis: 140 * useTextScale() }];

  return (
    <FormSheet title={t(entry ? 'mood.editTitle' : 'mood.newTitle')} form={form} onClose={onClose}>
      <LevelField {...form.field('level')} />
      <AnyOf
        label={t('emotions.label')}
        options={emotionOptions()}
        chosen={emotions.value}
        onPick={(emotion) => emotions.onChange(toggled(emotions.value, emotion))}
      />
      <TagField label={t('mood.triggers')} known={useKnownTriggers()} {...form.field('triggers')} />
      <TextField multiline label={t('mood.note')} {...form.field('note')} />
      <Row wrap style={styles.when}>
        <View style={half}>
          <PickerField mode="date" label={t('dates.date')} {...form.field('date')} />
        </View>
        <View style={half}>
          <PickerField mode="time" label={t('dates.time')} {...form.field('time')} />
        </View>
      </Row>
      {entry && (
        <Button
          kind="plain"
          icon="trash"
          label={t('common.delete')}
          onPress={async () => (await askToDeleteMood(id)) && onClose()}
        />
      )}
    </FormSheet>
  );
}

export function showMoodLog(entry?: MoodEntry): void {
  present((close) => <MoodLogSheet entry={entry} onClose={close} />);
}

export function showMoodLogAt(level: number): void {
  present((close) => <MoodLogSheet entry={undefined} level={level} onClose={close} />);
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1 },
});
