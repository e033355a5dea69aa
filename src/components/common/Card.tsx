import type { ComponentProps, ReactElement } from 'react';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { SectionLabel } from './SectionLabel';
import { Column } from './Stack';

export const useCardStyles = themedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  padded: { padding: space.md },
  // An outline takes no room, so selecting a row moves nothing.
  selected: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
}));

interface Props extends ComponentProps<typeof Column> {
  title?: string;
}

export function Card({ title, style, children, ...rest }: Props): ReactElement {
  const styles = useCardStyles();
  return (
    <Column gap="snug" style={[styles.surface, styles.padded, style]} {...rest}>
      {title && <SectionLabel>{title}</SectionLabel>}
      {children}
    </Column>
  );
}
