import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useJournal } from '@/application/store';
import { applySystemAppearance } from '@/components/platform/appearance';
import { PALETTES } from '@/theme/colors';
import { SchemeContext } from '@/theme/theme';

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const choice = useJournal((state) => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  useEffect(() => applySystemAppearance(choice, PALETTES[scheme].page), [choice, scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
