import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';
import { usePane } from '../layout/pane';

interface Props {
  figure: string;
  unit?: string;
  caption: string;
  testID?: string;
  /** Further lines under the caption. */
  children?: ReactNode;
}

const NARROW_PANE = 360;
const LEAST_TILE_WIDTH = 84;

export function FigureTile({ figure, unit, caption, testID, children }: Props): ReactElement {
  const scale = useTextScale();
  const isNarrow = usePane().width < NARROW_PANE;
  return (
    <Card
      gap="none"
      accessible
      testID={testID}
      style={[
        styles.tile,
        { flexBasis: LEAST_TILE_WIDTH * scale },
        Boolean(children) && styles.fromTop,
      ]}
    >
      <Text variant={isNarrow ? 'greeting' : 'display'} centered>
        {figure}
        {unit && <Text variant="caption" tone="secondary" style={styles.unit}>{` ${unit}`}</Text>}
      </Text>
      <Text variant="caption" tone={children ? 'text' : 'secondary'} centered>
        {caption}
      </Text>
      {children}
    </Card>
  );
}

/** Tiles share the width, and wrap when text is large. */
export function FigureTiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="snug" wrap style={styles.tiles}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    paddingVertical: space.sm,
  },
  fromTop: { justifyContent: 'flex-start' },
  unit: { letterSpacing: 0 },
});
