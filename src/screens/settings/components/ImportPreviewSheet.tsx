import { useState, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import type { ImportPreview } from '@/application/backup';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { toDay } from '@/domain/calendar';
import { timeOf } from '@/domain/datetime';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';
import { StreakChanges } from '@/screens/shared/streakChanges';

const LISTS_SHOWN = [
  'habits',
  'habitLogs',
  'dreams',
  'moodEntries',
  'values',
  'alignmentRatings',
  'tasks',
] as const;

interface Actions {
  /** Resolves to an error message if the export failed. */
  onExport(press?: GestureResponderEvent): Promise<{ text: string } | undefined>;
  /** Resolves to whether it was stored. */
  onImport(mode: 'replace' | 'merge'): Promise<boolean>;
}

function TableRow({
  cells: [name, ...figures],
  label,
}: {
  cells: string[];
  label?: string;
}): ReactElement {
  const tone = label ? 'text' : 'secondary';
  return (
    <Row accessible role={label ? 'group' : undefined} aria-label={label} aria-hidden={!label}>
      <Column grow>
        <Text variant="caption" tone={tone} maxScale={1.3}>
          {name}
        </Text>
      </Column>
      {figures.map((figure, place) => (
        <Text key={place} variant="caption" tone={tone} maxScale={1.3} style={styles.figure}>
          {figure}
        </Text>
      ))}
    </Row>
  );
}

function ImportPreviewSheet({
  preview,
  onExport,
  onImport,
  onClose,
}: Actions & { preview: ImportPreview; onClose(): void }): ReactElement {
  const { backup, onDevice, inFile, added, updated, fallingStreaks } = preview;
  const today = useJournal((state) => state.today);
  const [exportError, setExportError] = useState<string>();
  const start = async (mode: 'replace' | 'merge'): Promise<void> => {
    if (await onImport(mode)) onClose();
  };
  const subtitle = t('importing.exported', {
    day: dayAndMonth(toDay(backup.exportedAt), today),
    time: timeOf(backup.exportedAt),
  });

  return (
    <Sheet
      title={t('importing.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <Card gap="xs">
        <TableRow cells={['', t('importing.onDevice'), t('importing.inFile')]} />
        {LISTS_SHOWN.map((list) => {
          const name = t(`importing.lists.${list}`);
          const sizes = [onDevice[list], inFile[list]].map((size) => t('importing.size', { size }));
          return (
            <TableRow
              key={list}
              cells={[name, ...sizes]}
              label={t('importing.sizesSpoken', {
                list: name,
                onDevice: onDevice[list],
                inFile: inFile[list],
              })}
            />
          );
        })}
      </Card>
      <Text variant="caption" tone="secondary">
        {t('importing.mergeNote', { added: t('importing.records', { count: added }), updated })}
      </Text>
      {fallingStreaks.length > 0 && (
        <>
          <Text variant="caption" tone="danger">
            {t('importing.streaksFall')}
          </Text>
          <StreakChanges changes={fallingStreaks} />
        </>
      )}
      <Button label={t('importing.merge')} onPress={() => start('merge')} />
      <Text variant="caption" tone="secondary">
        {t('importing.replaceNote')}
      </Text>
      <Row wrap>
        <Button
          kind="secondary"
          label={t('importing.exportFirst')}
          style={styles.half}
          onPress={async (press) => setExportError((await onExport(press))?.text)}
        />
        <Button
          kind="danger"
          label={t('importing.replace')}
          style={styles.half}
          onPress={() => start('replace')}
        />
      </Row>
      {exportError && <Note kind="error" text={exportError} />}
    </Sheet>
  );
}

export function showImportPreview(preview: ImportPreview, actions: Actions): void {
  present((close) => <ImportPreviewSheet preview={preview} onClose={close} {...actions} />);
}

const styles = StyleSheet.create({
  figure: { width: '28%', textAlign: 'right' },
  half: { flexGrow: 1 },
});
