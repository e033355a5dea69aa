import type { ReactElement } from 'react';

import { openNotificationSettings } from '@/application/reminders';
import { areRemindersBlocked } from '@/application/reminderSilence';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { t } from '@/i18n';

export function BlockedRemindersNote(): ReactElement | null {
  if (!useJournal(areRemindersBlocked)) return null;
  return (
    <Note text={t('reminders.blocked')}>
      <Button
        kind="secondary"
        label={t('reminders.openSettings')}
        onPress={openNotificationSettings}
      />
    </Note>
  );
}
