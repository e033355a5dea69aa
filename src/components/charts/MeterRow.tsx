import type { ReactElement } from 'react';

import { Meter } from '../common/Meter';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface Props {
  label: string;
  figure: string;
  /** From 0 to 1. */
  share: number;
  color?: string;
  testID?: string;
}

/** One line of a ranking: a label, its figure, and a bar for comparing it with the others. */
export function MeterRow({ label, figure, share, color, testID }: Props): ReactElement {
  return (
    <Column gap="xs" accessible testID={testID}>
      <Row>
        <Column grow>
          <Text variant="caption" tone="secondary">
            {label}{' '}
          </Text>
        </Column>
        <Text variant="label">{figure}</Text>
      </Row>
      <Meter share={share} color={color} />
    </Column>
  );
}
