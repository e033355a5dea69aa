import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { openJournal } from '@/application/startup';
import { useJournal } from '@/application/store';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FONTS } from '@/theme/fonts';

import { FailureScreen } from './FailureScreen';
import { IntroScreen } from './IntroScreen';
import { Layers } from './Layers';
import { useLifecycle } from './useLifecycle';

function Journal(): ReactElement {
  const showsIntro = useJournal((state) => state.showsIntro);
  useLifecycle();
  return <Layers>{showsIntro ? <IntroScreen /> : <RootNavigator />}</Layers>;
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
  return openError ? <FailureScreen error={openError} onRetry={openJournal} /> : <Journal />;
}
