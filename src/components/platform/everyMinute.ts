import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/datetime';

/** Calls back on the minute, and on return to the foreground. Returns the function that stops it. */
export function everyMinute(callBack: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function waitForNextMinute(): void {
    timer = setTimeout(onMinute, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }
  function onMinute(): void {
    callBack();
    waitForNextMinute();
  }
  waitForNextMinute();
  const returning = AppState.addEventListener(
    'change',
    (state) => state === 'active' && callBack(),
  );
  return () => {
    clearTimeout(timer);
    returning.remove();
  };
}
