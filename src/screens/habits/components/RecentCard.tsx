import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { space } from '@/theme/metrics';

import { SectionHeading, type SectionAction } from './SectionHeading';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

export function useRecentLimit(): [limit: number, showMore: () => void] {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  return [limit, () => setLimit(limit + MORE_SHOWN)];
}

interface Props {
  title: string;
  action: SectionAction | undefined;
  emptyText: string | false;
  more: SectionAction | false;
  children: ReactNode;
}

/** The latest few of a habit's records, with a way to add one and a way to the earlier ones. */
export function RecentCard({ title, action, emptyText, more, children }: Props): ReactElement {
  return (
    <Card gap="sm" style={styles.card}>
      <SectionHeading title={title} action={action} />
      {emptyText && <Text tone="secondary">{emptyText}</Text>}
      {children}
      {more && <Button kind="plain" label={more.label} onPress={more.run} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
