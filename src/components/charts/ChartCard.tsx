import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/theme/metrics';

import { Card } from '../common/Card';
import { Pager, type Paging } from '../common/Pager';
import { SectionLabel } from '../common/SectionLabel';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useContentWidth, useTextRoom } from '../layout/pane';

/** The width inside a card that fills the pane. It is known before layout, so a chart draws once. */
export function useChartWidth(): number {
  return useContentWidth() - 2 * (space.md + 1);
}

const CONTROL_BESIDE_FROM_ROOM = 460;

interface Props {
  title: string;
  caption?: string;
  /** Sits between the title and the pager, or under them in a narrow card. */
  control?: ReactNode;
  paging?: Paging;
  /** A button in the place of a pager. */
  action?: ReactNode;
  /** As tall as the other card of its pair. */
  isPaired?: boolean;
  testID?: string;
  children: ReactNode;
}

export function ChartCard({
  title,
  caption,
  control,
  paging,
  action,
  isPaired,
  testID,
  children,
}: Props): ReactElement {
  const isControlBeside = useTextRoom() >= CONTROL_BESIDE_FROM_ROOM && Boolean(control);
  return (
    <Card
      gap="sm"
      testID={testID}
      style={[isControlBeside ? styles.cardWithControl : styles.card, isPaired && styles.paired]}
    >
      <Row gap="xs" style={[styles.header, !isControlBeside && styles.close]}>
        <Row grow wrap gap="none" style={styles.titles}>
          <SectionLabel>{title}</SectionLabel>
          {caption && (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          )}
        </Row>
        {isControlBeside && <View style={styles.control}>{control}</View>}
        {(paging || action) && (
          <Row style={styles.buttons}>
            {paging ? <Pager bare subject={title} {...paging} /> : action}
          </Row>
        )}
      </Row>
      {!isControlBeside && control}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  cardWithControl: { paddingTop: space.snug },
  header: { minHeight: TOUCH_TARGET },
  close: { marginBottom: -space.xs },
  control: { width: 216 },
  paired: { flexGrow: 1 },
  buttons: { marginRight: -space.snug },
  titles: { justifyContent: 'space-between', columnGap: space.sm },
});
