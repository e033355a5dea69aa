import type { ReactElement } from 'react';

import { Text } from './Text';

/** Headings stay in place while the rest scrolls, so they may not grow without limit. */
export const MAX_HEADING_SCALE = 1.3;

interface Props {
  title: string;
  subtitle?: string;
  level: 1 | 2;
  variant?: 'title' | 'heading';
}

/** The title of a page or sheet, and the line under it. */
export function HeadingLines({ title, subtitle, level, variant = 'title' }: Props): ReactElement {
  return (
    <>
      <Text variant={variant} role="heading" aria-level={level} maxScale={MAX_HEADING_SCALE}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="secondary" maxScale={MAX_HEADING_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}
