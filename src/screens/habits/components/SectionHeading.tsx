import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Row } from '@/components/common/Stack';
import { space, TOUCH_TARGET } from '@/theme/metrics';

export interface SectionAction {
  label: string;
  run(): unknown;
}

interface Props {
  title: string;
  action: SectionAction | undefined;
}

export function SectionHeading({ title, action }: Props): ReactElement {
  return (
    <Row wrap gap="none" style={styles.row}>
      <SectionLabel>{title}</SectionLabel>
      {action && <Button kind="plain" label={action.label} onPress={() => action.run()} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    marginRight: -space.sm,
    marginBottom: -space.xs,
  },
});
