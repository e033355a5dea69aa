import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { queryClient } from '@/application/queryClient';
import { noticeDamage } from '@/application/storageTrouble';
import { useJournal } from '@/application/store';
import { closeAllOverlays, useOverlays } from '@/components/overlays/overlays';
import { forgetLocation } from '@/navigation/location';

import { FailureScreen } from './FailureScreen';

function Crash({ error, resetErrorBoundary }: FallbackProps): ReactElement | null {
  // The fault may lie in a sheet, and the failure screen draws sheets too: wait until they have gone.
  const sheets = useOverlays((state) => state.stack);
  const [atCrash] = useState(sheets);
  if (sheets.some((sheet) => atCrash.includes(sheet))) return null;
  return <FailureScreen error={error} onRetry={resetErrorBoundary} />;
}

/** Starts again on Today, so that the screen that failed cannot lock the user out. */
function startOver(): void {
  queryClient.clear();
  forgetLocation();
}

function onError(error: unknown): void {
  closeAllOverlays();
  noticeDamage(error);
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const generation = useJournal((state) => state.generation);
  return (
    <ErrorBoundary
      FallbackComponent={Crash}
      onError={onError}
      onReset={startOver}
      resetKeys={[generation]}
    >
      {children}
    </ErrorBoundary>
  );
}
