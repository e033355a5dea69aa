import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncReminders } from '@/application/reminders';
import { keepTime } from '@/application/startup';
import { everyMinute } from '@/components/platform/everyMinute';

/** Rolls the screens over on the minute, and catches up on return to the foreground. */
export function useLifecycle(): void {
  useEffect(() => everyMinute(keepTime), []);
  useEffect(() => {
    // The user may be back from allowing notifications in system settings.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncReminders();
    });
    return () => returning.remove();
  }, []);
}
