import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';

import { Column } from '../common/Stack';
import { PaneContext, useContentWidth, usePane, useTextRoom } from '../layout/pane';

const WIDE_FROM_ROOM = 600;

export const useIsWide = (): boolean => useTextRoom() >= WIDE_FROM_ROOM;

/** Two cards, side by side where there is room. Each then sizes its chart to its half of the pane. */
export function CardPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const pane = usePane();
  const isWide = useIsWide();
  const half = { ...pane, width: pane.width - (useContentWidth() + space.snug) / 2 };
  return (
    <Column gap="snug" style={isWide && styles.abreast}>
      <PaneContext value={isWide ? half : pane}>
        <Column grow={isWide}>{children[0]}</Column>
        <Column grow={isWide}>{children[1]}</Column>
      </PaneContext>
    </Column>
  );
}

const styles = StyleSheet.create({ abreast: { flexDirection: 'row' } });
