import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useJournal } from '@/application/store';
import type { Day } from '@/domain/calendar';

export const STRIP_DAYS = 7;

/** The earlier day that Today shows, if any. Leaving the tab or the app returns to today. */
export function usePastDay(): [pastDay: Day | undefined, show: (day: Day) => void] {
  const today = useJournal((state) => state.today);
  const [picked, setPicked] = useState<Day>();
  useFocusEffect(
    useCallback(() => {
      const leaving = AppState.addEventListener('change', (state) => {
        if (state === 'background') setPicked(undefined);
      });
      return () => {
        leaving.remove();
        setPicked(undefined);
      };
    }, []),
  );
  const isInStrip = picked !== undefined && picked < today && picked > today - STRIP_DAYS;
  return [isInStrip ? picked : undefined, (day) => setPicked(day === today ? undefined : day)];
}
