import type { ReactElement, ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The words of a row. They wrap, so nothing is cut at any text size. */
export function Titles({ title, subtitle, children }: Props): ReactElement {
  return (
    <Column grow>
      <Text variant="label">{title}</Text>
      {subtitle ? (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}
