import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { space } from '@/theme/metrics';

import type { ListTab } from '../routes';
import { AddButton } from './AddButton';

/** The "+" above the bottom bar. A rail has its own. */
export function FloatingAdd({ tab }: { tab: ListTab }): ReactElement | null {
  if (useWindowLayout().hasRail) return null;
  return (
    <View style={styles.corner}>
      <AddButton tab={tab} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.md, bottom: space.md },
});
