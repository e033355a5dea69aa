import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, TOUCH_TARGET } from '@/theme/metrics';

import { Card } from '../common/Card';
import { Pager, type Paging } from '../common/Pager';
import { SectionLabel } from '../common/SectionLabel';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useContentWidth } from '../layout/pane';

/** The width inside a card that fills the pane. It is known before layout, so a chart draws once. */
export function useChartWidth(): number {
  return useContentWidth() - 2 * (space.md + 1);
}

interface Props {
  title: string;
  caption?: string;
  paging?: Paging;
  children: ReactNode;
}

export function ChartCard({ title, caption, paging, children }: Props): ReactElement {
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Row grow wrap gap="none" style={styles.titles}>
          <SectionLabel>{title}</SectionLabel>
          {caption && (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          )}
        </Row>
        {paging && <Pager bare subject={title} {...paging} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  header: { minHeight: TOUCH_TARGET, marginRight: -space.snug, marginBottom: -space.xs },
  titles: { justifyContent: 'space-between', columnGap: space.sm },
});
