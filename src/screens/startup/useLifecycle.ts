import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncReminders } from '@/application/reminders';
import { keepTime } from '@/application/startup';
import { MS_PER_MINUTE } from '@/domain/datetime';

/** Rolls the screens over on the minute, and catches up on return to the foreground. */
export function useLifecycle(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitForNextMinute = (): void => {
      timer = setTimeout(
        () => {
          keepTime();
          waitForNextMinute();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    };
    waitForNextMinute();

    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      keepTime();
      // The user may be back from allowing notifications in system settings.
      void syncReminders();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
