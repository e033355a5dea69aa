import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  return (
    <Column gap="snug" style={styles.state}>
      <IconDisc icon={icon} size={72} />
      {title && (
        <Text variant="title" centered role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <Text tone="secondary" centered style={styles.body}>
        {body}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.lg },
  body: { width: 320 },
});
