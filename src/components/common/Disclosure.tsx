import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOpen: boolean;
  onToggle(isOpen: boolean): void;
}

/** The heading of a section that folds away. */
export function Disclosure({ label, isOpen, onToggle }: Props): ReactElement {
  return (
    <Touchable label={label} aria-expanded={isOpen} onPress={() => onToggle(!isOpen)}>
      <Row>
        <Column grow>
          <Text variant="section" tone="secondary">
            {label}
          </Text>
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="secondary" />
      </Row>
    </Touchable>
  );
}
