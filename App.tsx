import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/application/queryClient';
import { ClearOfWindowControls } from '@/components/layout/ClearOfWindowControls';
import { CrashBoundary } from '@/screens/startup/CrashBoundary';
import { Launch } from '@/screens/startup/Launch';
import { Themed } from '@/screens/startup/Themed';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ClearOfWindowControls>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <Themed>
                <CrashBoundary>
                  <Launch />
                </CrashBoundary>
              </Themed>
            </QueryClientProvider>
          </KeyboardProvider>
        </ClearOfWindowControls>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
