import type { ReactElement } from 'react';

import { putOffExport } from '@/application/backupMarks';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { exportOverdueSince } from '@/domain/exportReminder';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';

import { ExportButton } from './ExportButton';

/** Draws nothing until changes have gone a month without an export. */
export function ExportCard(): ReactElement | null {
  const today = useJournal((state) => state.today);
  const since = useJournal((state) => exportOverdueSince(state.settings, state.today));
  if (since === undefined) return null;
  return (
    <Card testID="export-card">
      <Row gap="snug">
        <Icon name="shield-outline" />
        <Titles
          title={t('exporting.cardTitle')}
          subtitle={t('exporting.cardBody', { day: dayAndMonth(since, today) })}
        />
      </Row>
      <ExportButton kind="secondary" label={t('exporting.button')}>
        <Button kind="plain" label={t('exporting.putOff')} onPress={putOffExport} />
      </ExportButton>
    </Card>
  );
}
