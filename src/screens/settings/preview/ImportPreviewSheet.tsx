import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BackupPreview } from '@/application/restore';
import { Button } from '@/components/common/Button';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { confirm } from '@/components/overlays/ask';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import type { DoubleAnswer } from '@/domain/backup/facts';
import { t } from '@/i18n';
import { StreakChanges } from '@/screens/shared/streakChanges';

import { ExportButton } from '../components/ExportButton';
import { useMoment } from '../useMoment';
import { ComingBackCard, OverwrittenCard } from './ChangeCards';
import { MergeTable } from './CountsTable';
import { DoubleDaysCard } from './DoubleDaysCard';

/** Each action resolves to false when the sheet should stay for another try. */
interface Offer {
  preview: BackupPreview;
  onMerge(answer: DoubleAnswer): Promise<boolean>;
  onReplace(): Promise<boolean>;
}

async function confirmLoss(count: number): Promise<boolean> {
  if (count === 0) return true;
  const wording = { title: t('importing.loss.title'), body: t('importing.loss.body', { count }) };
  return confirm(wording, t('importing.loss.confirm'));
}

function ImportPreviewSheet({
  preview,
  onMerge,
  onReplace,
  onClose,
}: Offer & { onClose(): void }): ReactElement {
  const { doubleDays, overwritten, comingBack, lostByReplace } = preview;
  const when = useMoment(preview.exportedAt);
  const [answer, setAnswer] = useState<DoubleAnswer>('usual');
  const { counts, added, updated, removed, streakChanges } = preview.outcome(answer);

  const footer = (
    <Row wrap>
      <Button
        kind="secondary"
        label={t('importing.replace')}
        style={styles.half}
        onPress={async () => (await confirmLoss(lostByReplace)) && (await onReplace()) && onClose()}
      />
      <Button
        label={t('importing.merge')}
        style={styles.half}
        onPress={async () => (await onMerge(answer)) && onClose()}
      />
    </Row>
  );
  return (
    <Sheet
      title={t('importing.title')}
      subtitle={t('importing.exported', { when })}
      onClose={onClose}
      footer={footer}
    >
      {doubleDays.length > 0 && (
        <DoubleDaysCard days={doubleDays} answer={answer} onAnswer={setAnswer} />
      )}
      <MergeTable counts={counts} />
      <Text variant="caption" tone="secondary">
        {t(removed > 0 ? 'importing.mergeNoteRemoving' : 'importing.mergeNote', {
          added: t('importing.records', { count: added }),
          updated,
          removed,
        })}
      </Text>
      {streakChanges.length > 0 && (
        <>
          <SectionLabel>{t('importing.streaks')}</SectionLabel>
          <StreakChanges changes={streakChanges} />
        </>
      )}
      {overwritten.length > 0 && <OverwrittenCard texts={overwritten} />}
      {comingBack.length > 0 && <ComingBackCard groups={comingBack} />}
      <Text variant="caption" tone="secondary">
        {t('importing.replaceNote')}
      </Text>
      <ExportButton kind="secondary" label={t('importing.exportFirst')} />
    </Sheet>
  );
}

export function showImportPreview(offer: Offer): void {
  present((close) => <ImportPreviewSheet {...offer} onClose={close} />, offer.preview.close);
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
