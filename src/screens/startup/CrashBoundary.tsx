import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { queryClient } from '@/application/queryClient';
import { useOverlays } from '@/components/overlays/overlays';
import { t } from '@/i18n';
import { forgetLocation } from '@/navigation/location';

import { FailureScreen } from './FailureScreen';

function Crash({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const cause = error instanceof Error ? error.message : undefined;
  return (
    <FailureScreen
      title={t('failure.crashTitle')}
      body={t('failure.crashBody')}
      cause={cause}
      onRetry={resetErrorBoundary}
    />
  );
}

/** Starts again on Today, so that the screen that failed cannot lock the user out. */
function startOver(): void {
  queryClient.clear();
  useOverlays.setState({ stack: [] });
  forgetLocation();
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crash} onReset={startOver}>
      {children}
    </ErrorBoundary>
  );
}
