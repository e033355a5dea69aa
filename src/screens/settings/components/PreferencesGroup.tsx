import type { ReactElement } from 'react';

import { changeSettings, previewWeekStart, switchReminders } from '@/application/settings';
import { useJournal } from '@/application/store';
import { Text } from '@/components/common/Text';
import { Segments } from '@/components/forms/Segments';
import { Toggle } from '@/components/forms/Toggle';
import type { WeekStart } from '@/domain/calendar';
import { THEME_CHOICES, WEEK_STARTS } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { BlockedRemindersNote } from '@/screens/shared/BlockedRemindersNote';
import { confirmStreakChanges } from '@/screens/shared/streakChanges';

import { RowGroup } from './RowGroup';

async function changeWeekStart(weekStart: WeekStart): Promise<void> {
  if (await confirmStreakChanges(previewWeekStart(weekStart))) await changeSettings({ weekStart });
}

export function PreferencesGroup(): ReactElement {
  const { weekStart, theme, remindersEnabled } = useJournal((state) => state.settings);
  const cannotRemind = useJournal((state) => state.reminderPermission === 'unsupported');
  return (
    <RowGroup title={t('settings.preferences')}>
      <>
        <Text aria-hidden>{t('settings.weekStart')}</Text>
        <Segments
          label={t('settings.weekStart')}
          options={WEEK_STARTS}
          labelOf={(option) => t(`settings.weekStarts.${option}`)}
          value={weekStart}
          onChange={changeWeekStart}
        />
      </>
      <>
        <Text aria-hidden>{t('settings.theme')}</Text>
        <Segments
          label={t('settings.theme')}
          options={THEME_CHOICES}
          labelOf={(option) => t(`settings.themes.${option}`)}
          value={theme}
          onChange={(chosen) => changeSettings({ theme: chosen })}
        />
      </>
      <>
        <Toggle
          label={t('settings.reminders')}
          value={remindersEnabled}
          onChange={switchReminders}
        />
        {cannotRemind && (
          <Text variant="caption" tone="secondary">
            {t('reminders.needsDevice')}
          </Text>
        )}
        <BlockedRemindersNote />
      </>
    </RowGroup>
  );
}
