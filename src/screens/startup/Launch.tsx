import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { openJournal } from '@/application/startup';
import { useJournal } from '@/application/store';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { ToastHost } from '@/components/overlays/ToastHost';
import { t } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { StorageError } from '@/services/repository/errors';
import { FONTS } from '@/theme/fonts';

import { FailureScreen } from './FailureScreen';
import { IntroScreen } from './IntroScreen';
import { useLifecycle } from './useLifecycle';

function CannotOpen({ error: { failure, message } }: { error: StorageError }): ReactElement {
  const isExplained = failure === 'openElsewhere' || failure === 'newerRelease';
  return (
    <FailureScreen
      title={t('failure.openTitle')}
      body={t(isExplained ? `failure.${failure}` : 'failure.openBody')}
      cause={isExplained ? undefined : message}
      onRetry={openJournal}
    />
  );
}

function Journal(): ReactElement {
  const showsIntro = useJournal((state) => state.showsIntro);
  useLifecycle();
  return (
    <>
      <OverlayHost>{showsIntro ? <IntroScreen /> : <RootNavigator />}</OverlayHost>
      <ToastHost />
    </>
  );
}

/** The splash stays until the journal is read, so no empty state can flash before it. */
export function Launch(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoaded = useJournal((state) => state.isLoaded);
  const openError = useJournal((state) => state.openError);
  const isReady = (areFontsLoaded || fontError !== null) && (isLoaded || openError !== undefined);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return openError ? <CannotOpen error={openError} /> : <Journal />;
}
